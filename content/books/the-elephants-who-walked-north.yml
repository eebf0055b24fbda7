title: The Elephants Who Walked North
blurb: The true story of a wild family that left its forest in Yunnan, and of the people who got out of its way.
level: 6.6
grades: [4, 11]
colour: '#3b6e2a'
cover: mountain, elephant 68 86 34, elephant 28 97 22, ear-of-corn 82 98 11, pineapple 64 98 10
pages:
  - heading: Leaving home
    text: |
      In March 2020, a family of wild elephants walked out of a forest in Xishuangbanna, in the south of Yunnan. At first, nobody was surprised. Elephants often move around to look for food, and they usually come back.
      These elephants did not turn round. They walked north for months. Late that year, they stopped while a baby was born. Then they went on, and the baby went with them.
  - text: |
      By the spring of 2021, they were in places where no one had ever seen a wild elephant. There were fifteen of them now, and they were always hungry.
      They ate whole fields of corn. They pushed open doors and looked into kitchens. At one house, an elephant turned on the water with its nose, and the others came to drink. One night in May, they walked down a main street in the town of Eshan. People watched quietly from upstairs.
  - heading: Make way!
    text: |
      It looked funny on television, but the danger was real. An elephant can be as heavy as three cars. It can run faster than most people. A frightened mother may kill to protect her baby.
      How do you stop an animal like that? The answer was that you don't. You move the people instead.
      A team followed the family day and night with flying cameras. When the elephants came near a village, the team called to warn everyone.
  - text: |
      Drivers parked heavy trucks across the roads into towns. Workers left corn and pineapples along safer paths. Sometimes the elephants took the path. Sometimes they ate the food and then went the other way.
      In June, they reached the edge of Kunming, a city of eight million people. They were about five hundred kilometres from home.
  - text: |
      A few days later, one of the cameras took a picture that went around the world. The family was lying asleep among the trees. The big elephants lay on the outside. In the middle, a baby had woken up. It was trying to climb out, but there were legs everywhere.
      Anyone who has shared a bed on a family holiday knew how it felt.
  - heading: The way back
    text: |
      Then, at last, the elephants turned south. One young male had left the group. He stayed too close to people's homes. He was given medicine to make him sleep and was driven back to the forest.
      The other fourteen had a river to cross. The summer rain had made it too fast for the babies. So the team slowly led them towards an old road bridge. On the evening of the eighth of August, they walked across it. In all those weeks, nobody had been hurt.
  - text: |
      Why did they go? Scientists are still not sure. Maybe dry weather had left them short of food. Maybe their leader just lost her way.
      There is another answer, and it is both good and bad news. China protects its wild elephants, and their number has grown to about three hundred. But much of the land around their forests is now used for tea and rubber. There are more elephants, and there is less room.
      The family got home before the end of the year. The question they asked is still waiting for an answer.
quiz: |
  How many elephants were in the group in the spring of 2021? | Fifteen | Seven | Twenty-four | Thirty
  What did one elephant do at a house? | It turned on the water. | It rang a bell. | It slept in the yard. | It carried off a cooking pot.
  What was used to close the roads into towns? | Trucks | Fires | Fences | Rocks
  What was the baby doing in the famous picture? | Trying to climb out of the group | Drinking its mother's milk | Playing in the mud | Looking at the camera
  How did the young male get home? | He was driven there. | He followed the river. | He joined another family. | He walked back alone at night.
  How did the others get over the river? | They used an old bridge. | They swam at night. | They went on a large flat boat. | They waited for it to dry.
  What is much of the land around their forests used for now? | Tea and rubber | Rice and sugar | New towns | Roads and railways
