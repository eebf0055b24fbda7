title: Happy Birthday, Panda
blurb: Panda's friends bring the things that they like best. What does Panda like?
level: 1
grades: [1, 3]
narrated: true
colour: '#23803f'
cast: { Panda: panda red }
cover: forest, bamboo 14 92 56, bamboo 88 92 50, Panda 50 94 52 cheer, balloon 76 58 18
pages:
  - scene: forest, Panda 50 92 54 cheer, balloon 28 52 22, balloon 72 48 22
    text: It is Panda's birthday.
  - scene: forest, Panda 26 92 52, cat 72 92 30, fish 50 90 16
    text: |
      Cat has a fish. "No, thank you."
  - scene: forest, Panda 26 92 52, monkey 74 92 34, peach 50 91 15
    text: |
      Monkey has a peach. "No, thank you."
  - scene: forest, Panda 26 92 52, dog 74 92 32, egg 50 91 14
    text: |
      Dog has an egg. "No, thank you."
  - scene: forest, Panda 26 92 52 wave, duck 74 92 28, herb 52 88 18
    text: |
      Duck is sad. "I only have a leaf."
  - scene: forest, bamboo 14 90 66, Panda 44 92 54 hold, herb 46 80 16 air, red-heart 62 40 14, duck 76 92 28
    text: |
      "A leaf! Yes, please!"
  - scene: forest, Panda 50 86 50 cheer, cat 14 88 22 flip, fish 26 90 9, monkey 86 86 25, peach 75 88 9, dog 32 99 21 flip, egg 44 99 8, duck 66 99 19
    text: And Cat, Monkey and Dog? They eat, too!
quiz: |
  Who has a fish? | Cat | Bear | Bird | Fox
  What does Monkey have? | A peach | A banana | An apple | A pear
  What does Dog have? | An egg | A ball | A cake | An orange
  Who is sad? | Duck | Rabbit | Pig | Hen
  What does Panda like? | The leaf | The flower | The hat | The rice
