title: The Elephants' Long Walk
blurb: In 2020, a family of wild elephants left home and just kept walking. This story is true.
level: 5.7
grades: [3, 9]
colour: '#5b6b16'
cast: { Farmer: grandpa blue, Woman: woman red, Officer: man orange, Child: girl yellow }
cover: mountain, elephant 58 92 44, elephant 20 96 20
pages:
  - scene: forest, palm-tree 90 88 56, elephant 62 88 44, elephant 28 92 36, elephant 46 98 18
    text: About three hundred wild elephants live in China. Their home is in the warm forests of Yunnan. In March 2020, one family left its forest and began to walk north.
  - scene: mountain, elephant 22 90 32, elephant 52 88 30, elephant 80 90 32, red-question-mark 50 44 14
    text: Elephants often walk a long way to find food. But this family did not turn back. They crossed hills, rivers and roads. Nobody knew where they were going.
  - scene: forest, elephant 62 92 52, elephant 30 94 20 flip, red-heart 34 62 10
    text: They did not hurry. On the way, they even stopped to have babies. A new baby elephant weighs about as much as a big man. It can walk on its first day.
  - scene: farm, elephant 40 92 46, ear-of-corn 12 92 18, ear-of-corn 20 97 14, Farmer 84 92 52 wow cheer
    text: A big elephant can eat more than a hundred kilos of food a day. So the family helped themselves to the farmers' corn. In one village, an elephant turned on a tap with its nose, and they had a drink.
  - scene: night-street, elephant 26 92 38, elephant 60 90 36, elephant 86 94 20
    text: One night in May 2021, they walked right down the main street of a town. The people stayed upstairs and watched from their windows. By June, the elephants were near the big city of Kunming. They had come five hundred kilometres.
  - scene: street, delivery-truck 20 92 38, Officer 48 93 54 wave, pineapple 66 95 15, ear-of-corn 76 96 13, banana 88 96 13
    text: Wild elephants can be dangerous. But nobody wanted to hurt them. So workers closed the roads with big trucks. They put out corn and fruit to lead the animals away from people.
  - scene: forest, elephant 24 104 42 flip air, elephant 76 104 42 air, elephant 50 96 20 air, tall-grass 24 102 15, tall-grass 76 102 15, zzz 52 64 14
    text: Flying cameras followed the family day and night. One picture showed them all asleep on the ground, with a baby in the middle. Millions of people around the world saw it and fell in love.
  - scene: river, bridge 50 97 20, elephant 30 76 28 flip, elephant 54 76 16 flip, elephant 72 76 26 flip
    text: At last, the elephants turned south. But a wide river was in their way, and the water was high. People helped them to find an old bridge. In August, fourteen elephants walked across it.
  - scene: sunset, palm-tree 90 84 54, elephant 62 90 42 flip, elephant 32 94 22 flip, Child 9 95 34 laugh wave
    text: By the end of the year, they were home. Why did they go? Maybe they needed more food, or more room. Scientists are still not sure, and the elephants are not telling.
quiz: |
  In which month did the family leave home? | March | January | July | October
  What clever thing did an elephant do in a village? | It turned on a tap. | It rang a bell. | It opened a car door. | It carried a bucket.
  How far had they walked when they came near Kunming? | 500 kilometres | 50 kilometres | 200 kilometres | 2,000 kilometres
  What did workers use to close the roads? | Trucks | Stones | Fires | Tall fences
  What were the elephants doing in the famous picture? | Sleeping | Swimming | Eating corn | Playing in mud
  How did they get over the river on the way home? | They used a bridge. | They swam at night. | People took them by boat. | They waited for the water to fall.
