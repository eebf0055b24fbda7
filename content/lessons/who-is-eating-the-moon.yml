method: pictureWalk
grade: 3
minutes: 40
theme: nature
analysis:
  what: 月亮一天天变小，小老鼠以为有人在吃它，问遍了也没找到。月亮不见后，她把自己唯一的月饼送给天空，月亮果然又圆了。结尾，刺猬的一句话透露了月饼的去向。
  why: 小老鼠的解释是错的，她的善良却是真的。故事引导学生观察月亮的圆缺，分清“我以为的”和“真正发生的”。
  how: 按月相变化推进，用一般现在时叙述。问答句式重复两次；结尾不点破，留给读者推断。
learners: 面向三年级学生。他们熟悉中秋节和月饼，会用 big, small 和常见动物名称，见过月亮的圆缺，但很少读到需要自己推断的结尾。比较级只作为词汇来感知。
objectives:
  understand: 借助图片预测、验证，按顺序说出月亮的变化。
  words: 理解、认读 round, smaller, far, poor, bigger，并用 Is it you? Not me. 问答。
  share: 有感情地分角色朗读，借助板书上的月亮图复述故事。
  respond: 说出对小老鼠的看法，知道月亮的圆缺是自然现象，愿意持续观察。
words:
  round: [圆的, 'It is big and round, like a moon cake.']
  smaller: [更小的, But every night it gets smaller.]
  far: [远的, It is too far.]
  poor: [可怜的, '"Poor sky," says Little Mouse.']
  bigger: [更大的, It gets bigger and bigger.]
patterns: ['Is it you, …? Not me.', It gets bigger and bigger.]
hardPoints: get 在这里是“变得”，用双臂收拢、张开来演示。poor 是“可怜”而不是“贫穷”。结尾的玩笑留给学生自己发现，不要替他们说破。
stages:
  warmUp:
    teacher: |-
      在黑板上画一个圆：What is it? A ball? A cake?
      擦成月牙：What is it now? Is the moon the same every night?
    slides:
      - { aims: [我能说出月亮是怎样变化的。, 我能分角色朗读故事。, 我能说说自己怎么看小老鼠。] }
  cover:
    teacher: |-
      出示封面：Who can you see? What is wrong with the moon?
      指读书名：Who is eating the moon? Guess! 把三个猜测写在黑板上。
    slides:
      - { cover: "Look at the moon. Is it round?\nWho is eating it? Guess!", notes: 有学生提到“天狗食月”时予以肯定，并说明那讲的是月食。 }
  walk:
    teacher: |-
      每页先看图提问，再揭示文字；随页在黑板上画出月亮的形状。
      pp. 1–2: What does the moon look like? What is different now?
      pp. 3–4: What does Little Mouse say? 到第 4 页请学生自己说出问句。
      p. 5: Where is the moon? How does she feel?
      p. 6: She has only one cake. What will she do?
      p. 7: What is new in the sky?
      p. 8: 范读刺猬的话后停顿五秒，请学生把自己的发现悄悄告诉同桌，不公布答案。
    slides:
      - { walk: 1, title: 'What does the moon look like?' }
      - { cards: [round], notes: 请学生在教室里找一样圆的东西。 }
      - { walk: 2, title: 'What is different now?' }
      - { cards: [smaller], notes: 双臂围成大圆，再慢慢收拢。 }
      - { walk: 3, title: 'What does Little Mouse say?' }
      - { walk: 4, title: 'Can you ask the question?' }
      - { cards: [far] }
      - { walk: 5, title: 'Where is the moon? How does she feel?' }
      - { cards: [poor], notes: 用同情的语气读。 }
      - { walk: 6, title: 'She has only one cake. What will she do?' }
      - { walk: 7, title: 'What is new in the sky?' }
      - { cards: [bigger] }
      - { walk: 8, title: 'Why is Little Mouse happy?', notes: 读完停顿五秒。让学生自己发现，不公布答案。 }
  alone:
    teacher: |-
      带学生回声朗读：问句用升调，Not me. 要读得干脆。
      学生自读全书，再两人一组分角色读第 3–4 页。
    slides:
      - { echo: ['"Someone is eating it!" she says.', '"Is it you, Owl?"', '"Not me," says Owl.', '"I did it!" says Little Mouse.'] }
  practice:
    teacher: |-
      1. 给月亮的变化排序，全班用双臂演出每一步。
      2. 在新句子里用词，追问：How do you know?
    slides:
      - { order: [The moon is big and round., It gets smaller., There is no moon at all., There is a little new moon.], title: 'What happens to the moon in the story?', notes: 按故事顺序。排好后追问 What comes next?，引出周而复始。 }
      - { gap: ['A ball is {round}.', 'An elephant is {bigger} than a cow.', 'A mouse is {smaller} than a cat.', 'We can’t walk to the moon. It is very {far} away.'], title: Use the words }
  after:
    teacher: |-
      指着板书上的月亮，请同桌轮流复述。
      提问：Is someone really eating the moon? 可用中文简单说明：月亮没有变小，只是我们看到的亮面在变。
      讨论：Is Little Mouse silly, or kind? Why?
    slides:
      - { choice: 'Is someone really eating the moon?', title: Think, options: ['Yes, a big animal is.', 'No, it only looks smaller.', 'Yes, the stars are.'], correctIndex: 1 }
      - { question: 'Is Little Mouse silly, or kind? Why?', title: 'What do you think?', answer: 'I think she is kind. She has only one cake, and she gives it away.', notes: 两种看法都可以，要说出理由。 }
  close:
    slides: [{ record: 3 }]
board: |-
  Who Is Eating the Moon?
  ○ round  →  ☾ smaller  →  no moon  →  ☽ new  →  ○ bigger
  Is it you, …?    Not me.
homework:
  basic: 再读一遍全书，朗读第 3 页并录音（或读给家人听），完成测验。
  further: 小老鼠还会去问谁？用 Is it you, …? Not me. 给故事添一页。
  challenge: 一周内看三次月亮，画下来，写上 bigger 或 smaller。
