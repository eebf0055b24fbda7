method: pictureWalk
grade: 1
minutes: 40
theme: self
analysis:
  what: 草地上有一个篮子。小猪把它当帽子，小猫当床，青蛙当船，老鼠当房子。最后小女孩用它装苹果，并把苹果分给大家。
  why: 同一样东西，每个动物都从自己的需要去看。故事鼓励孩子大胆想象，也让他们看到分享的快乐。
  how: 一问多答的重复结构，每页一句，只替换一个名词。全书没有出现 basket 一词，答案全在图里，适合看图预测。
learners: 面向一年级学生。他们多能听说 cat, pig, apple，爱猜、爱演，但还不会拼读，注意力一次只能保持几分钟。本课以听、说、做动作为主，认读只要求整词辨认，不要求书写。
objectives:
  understand: 借助图片，说出四个动物各把篮子当成了什么。
  words: 听懂、认读 hat, bed, boat, house, apple，并用 It is a … 说一句话。
  share: 从左到右指读全书，配上动作演出一页。
  respond: 为身边的一样东西想出新用法，并用 For you! 和同伴分享。
words:
  hat: [帽子, '"It is a hat," says Pig.']
  bed: [床, '"It is a bed," says Cat.']
  boat: [小船, '"It is a boat," says Frog.']
  house: [房子, '"It is a house," says Mouse.']
  apple: [苹果, Apples for you!]
patterns: [What is it? It is a …, … for you!]
hardPoints: 学生容易漏掉 a，可拍四下手读 It / is / a / hat。hat, bed, boat 的词尾辅音要轻，不要加上“特”“德”的元音。
stages:
  warmUp:
    teacher: |-
      课前准备一个纸盒和一块布。用布盖住纸盒，慢慢揭开：What is it?
      把纸盒戴在头上：Is it a hat? 再敲一敲：Is it a drum?
    pupils: 猜一猜，用 Yes! 或 No! 回应。
    check: 学生能否听懂 What is it? 并作出回应（可以用中文）。
    slides:
      - { aims: [我能看图猜故事。, 我能读出五个单词。, 我能用 It is a … 说一句话。], notes: 先玩猜纸盒的游戏，再出示本页。 }
  cover:
    teacher: |-
      指封面：Who is this? What is on Pig’s head?
      逐词指读书名，请学生找出问号。
      举手表决：Is it a hat? Yes or no? 把人数记在黑板上。
    slides:
      - { cover: "Who is this?\nIs it a hat? Yes or no?", notes: 只记人数，不公布答案。 }
  walk:
    teacher: |-
      每页先看图提问，再揭示文字、范读，并教一个动作。
      p. 1: What is it? 学生说出“篮子”也不评判：Let’s ask the animals.
      p. 2: Where is it now? hat：双手放在头顶。
      p. 3: Cat is sleeping. Is it a hat? bed：合掌贴脸。
      p. 4: Where is Frog? boat：划船。
      p. 5: Look at Mouse. Is it a boat? house：双手搭屋顶。
      pp. 6–7: What can you see? Are they happy? 回看黑板上的表决。
    slides:
      - { walk: 1, title: 'What can you see?', notes: 接受中文回答，用英文复述。 }
      - { walk: 2, title: 'Look at Pig. Where is it now?' }
      - { cards: [hat], notes: 动作：双手放在头顶。 }
      - { walk: 3, title: 'Cat is sleeping. Is it a hat?' }
      - { cards: [bed], notes: 动作：合掌贴脸。 }
      - { walk: 4, title: 'Where is Frog?' }
      - { cards: [boat], notes: 动作：划船。 }
      - { walk: 5, title: 'Look at Mouse. Is it a boat?' }
      - { cards: [house], notes: 动作：双手搭屋顶。 }
      - { walk: 6, title: 'What can you see in the tree?' }
      - { walk: 7, title: 'Are they happy?' }
      - { cards: [apple], notes: 动作：咬一口。数一数图中的苹果。 }
  alone:
    teacher: |-
      全班起立，用四种动物的声音回声朗读，边读边做动作。
      回到第 1 页，带学生伸出手指，一词一点，再读给同桌听。
    check: 观察手指是否从左到右、一词一点；记下跟不上的学生。
    slides:
      - { echo: ['What is it?', '"It is a hat," says Pig.', '"It is a bed," says Cat.', '"It is a boat," says Frog.', '"It is a house," says Mouse.'] }
  practice:
    teacher: |-
      1. 教师做动作，学生说单词；再请学生上台配对。
      2. 排句子：Which word has a big letter? Where is the full stop?
    pupils: 看动作说词；上台配对、排句子，全班拍手读。
    slides:
      - { match: { hat: 帽子, bed: 床, boat: 小船, house: 房子, apple: 苹果 }, title: Read and match, notes: 右边的中文由教师读出，并配上动作。 }
      - { order: [It, is, an, apple.], title: Make a sentence, notes: 大写字母在最前，句点在最后。an 只需跟读，不讲规则。 }
  after:
    teacher: |-
      请五名学生用纸盒演故事，全班齐问：What is it?
      传纸盒：拿到的人摆一个新用法，说 It is a …，再说 For you! 传给下一人。学生不会的词由教师提供。
    pupils: 表演故事；想出纸盒的新用法，说一句话并传给同伴。
    check: 句子是否完整（有 a），想法是否与别人不同。
    slides:
      - { text: ['What is it?', 'It is a car.', 'It is a bag.', 'It is a …', 'For you!'], title: Pass the box, notes: 纸盒不够时，每组用一本书代替。 }
  close:
    slides: [{ record: 2 }]
board: |-
  Is It a Hat?
  （中间画一个篮子，四周贴图）
  hat    bed    boat    house
  What is it?  It is a …
homework:
  basic: 听一遍、指读一遍全书，把第 2 页读给家人听或录音；请家人读题，完成测验。
  further: 用家里的一个盆或盒子，把故事演给家人看。
  challenge: 画一画：小狗会把篮子当成什么？用 It is a … 说一说。
