title: Five Socks
blurb: The wind takes five socks. Who will find them?
level: 0.2
grades: [1, 3]
colour: '#0f7f8a'
cast: { Bo: boy yellow }
cover: meadow, Bo 34 94 44 wow run, socks 72 56 17 turn30, socks 80 80 12 turn-30 air, leaf-fluttering-in-wind 20 46 9
pages:
  - scene: meadow, Bo 22 92 48 wow cheer, socks 44 44 13 turn30, socks 58 28 12 turn-30, socks 66 54 13 turn70, socks 78 34 12, socks 88 56 12 turn120
    text: Oh no! My socks!
  - scene: farm, dog 50 92 44, socks 36 56 17 turn-20
    text: Sock one is on a dog.
  - scene: meadow, deciduous-tree 50 90 76, socks 56 48 17 turn15
    text: Sock two is on a tree.
  - scene: street, bus 50 94 56, socks 50 58 17 turn70
    text: Sock three is on a bus.
  - scene: farm, cow 50 93 54, socks 58 58 17 turn60
    text: Sock four is on a cow.
  - scene: meadow, Bo 50 92 52 think, red-question-mark 68 44 16
    text: Where is sock five?
  - scene: night, crescent-moon 80 28 18, socks 46 96 44 turn-40 air, mouse-face 40 66 18, zzz 58 46 12
    text: Shh! Good night, Mouse.
quiz: |
  Where is sock one? | On a dog | On a cat | On a duck | On a pig
  Where is sock two? | On a tree | On a house | On a bed | On a boat
  Where is sock three? | On a bus | On a car | On a bike | On a train
  Where is sock four? | On a cow | On a horse | On a hen | On a sheep
  Who has the last sock? | Mouse | Bird | Rabbit | Frog
