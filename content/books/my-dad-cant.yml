title: My Dad Can't
blurb: There are a lot of things that Dad can't do. Then Yaya needs his help.
level: 1.5
grades: [1, 4]
colour: '#c2356f'
cast: { Dad: man teal, Yaya: girl yellow }
cover: meadow, Dad 62 95 58 laugh wave, Yaya 28 95 40 laugh cheer, red-heart 36 48 10
pages:
  - scene: kitchen, Dad 56 92 62 wow point, cooking 76 60 18, cloud 78 42 20 dark, Yaya 22 92 44 wow
    text: My dad can't cook. His eggs are black.
  - scene: room, Dad 36 92 62 laugh cheer, musical-notes 56 40 16, cat 82 93 22 flip, dashing-away 66 92 12 flip air, Yaya 12 93 42 cross
    text: My dad can't sing. The cat runs away.
  - scene: classroom, pig 50 42 26, Dad 22 92 62 point, Yaya 74 93 44 think
    text: My dad can't draw. His horse looks like a pig.
  - scene: beach, Dad 40 93 60 sad, ring-buoy 40 82 24 air, Yaya 72 93 44 laugh, crab 88 96 11
    text: My dad can't swim. He is afraid of the water.
  - scene: pond, Yaya 24 90 44 sad point, teddy-bear 74 86 16 turn40 air, Dad 8 92 58 wow
    text: Oh no! My bear is in the water!
  - scene: pond, Dad 64 88 56 cross run air, sweat-droplets 50 74 13 flip air, teddy-bear 84 86 15 turn40 air, Yaya 20 92 44 wow
    text: Look! Who is that in the water?
  - scene: sunset, Dad 60 93 62 laugh, frog 80 95 11, Yaya 34 93 44 laugh hold, teddy-bear 34 85 14 air, puddle 62 99 8
    text: The water only comes to his knees. But my dad is the best!
quiz: |
  What colour are Dad's eggs? | Black | Green | Yellow | White
  Who runs away when Dad sings? | The cat | The dog | The girl | The bird
  What does Dad's horse look like? | A pig | A cow | A sheep | A dog
  What is Dad afraid of? | The water | The night | Big dogs | Tall trees
  What does Dad get for the girl? | Her bear | Her ball | Her hat | Her shoe
