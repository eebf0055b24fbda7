title: Monkey Counts the Peaches
blurb: Monkey wants to be fair to his friends. He is not very good at it.
level: 2
grades: [1, 4]
colour: '#c2462e'
cover: forest, monkey 34 94 40, peach 62 93 16, peach 76 94 16, peach 69 81 16 air
pages:
  - scene: forest, monkey 22 93 42, peach 48 94 13, peach 60 94 13, peach 72 94 13, peach 84 94 13, peach 54 83 13 air, peach 66 83 13 air
    text: Monkey has six peaches. His friends come to play.
  - scene: forest, pig 22 93 30 flip, peach 42 95 13, monkey 68 93 42, peach 88 95 13
    text: '"One for you, Pig. And one for me."'
  - scene: forest, rabbit 22 93 30 flip, peach 40 95 13, monkey 62 93 42, peach 81 95 13, peach 92 95 13
    text: '"One for you, Rabbit. And one for me."'
  - scene: forest, turtle 20 93 24 flip, peach 39 95 13, monkey 60 93 42, peach 80 95 13, peach 91 95 13, peach 86 84 13 air
    text: '"One for you, Turtle. And one for me."'
  - scene: meadow, pig 12 86 22 flip, rabbit 30 86 22 flip, turtle 46 86 15 flip, peach 12 98 10, peach 30 98 10, peach 46 98 10, monkey 78 85 38, peach 68 98 10, peach 78 98 10, peach 88 98 10, red-question-mark 30 54 16
    text: '"We have one each," says Pig. "But you have three!"'
  - scene: meadow, pig 18 93 28 flip, basket 46 94 24, cherries 42 72 12 air, cherries 51 73 12 air, monkey 78 93 42
    text: Then Pig gets out her cherries. Monkey loves cherries!
  - scene: meadow, cherries 8 97 11, cherries 17 97 11, cherries 26 97 11, pig 22 84 28 flip, cherries 60 96 11, monkey 80 93 42, red-exclamation-mark 72 44 15
    text: '"I can count, too," she says. "One for you. Three for me!"'
  - scene: sunset, pig 13 93 24 flip, rabbit 33 93 24 flip, pie 53 95 18, turtle 70 94 16, monkey 87 93 34
    text: '"Wait!" says Monkey. "Let''s make one big pie for everyone!"'
quiz: |
  How many peaches are there at first? | Six | Four | Five | Ten
  Who gets one after Pig? | Rabbit | Duck | Turtle | Elephant
  How many does Monkey keep? | Three | One | Two | Four
  What fruit does Pig have? | Cherries | Apples | Strawberries | Oranges
  What do they make at the end? | A pie | A cake | Some juice | Some tea
