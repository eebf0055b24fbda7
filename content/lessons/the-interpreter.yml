method: literatureCircle
grade: 10
minutes: 45
theme: self
analysis:
  what: 十六岁的“我”为做茶壶的父亲当翻译，先是美化双方的话，继而替父亲许下做不到的承诺。父亲突然开口用英语纠正，失去了大订单。多年后，成为职业译员的“我”才明白父亲一直听得懂，也一直包容着自己。
  why: 故事区分了得体与欺骗，写出诚实的代价，也写出女儿对沉默的父亲的重新认识。
  how: 第一人称回顾，成年的叙述者嘲讽少年的自己。原话与“译文”的反差、庄重用词与琐事的反差构成幽默；第 7 页以釉和壶作比，点明主题。
learners: 面向高一学生。他们与主人公年龄相仿，对“嫌父母不体面”容易有共鸣，能读懂情节，但常把反语当真。全文约 640 词，可在课上读完；阅读较慢的学生宜提前拿到文本。
objectives:
  understand: 梳理“我”几次改动原话的经过，解释父亲为什么到最后一次才开口。
  words: 在语境中理解并运用 interpret, negotiation, identical, guarantee, glaze, accurate。
  share: 完成角色任务，引用原文说明一处幽默或反语，并回应同伴。
  respond: 就“得体与欺骗的界线”表明立场，反思自己对家人的看法。
words:
  interpret: [口译, it was agreed that I should interpret]
  negotiation: [协商；谈判, I assured her that there was room for negotiation]
  identical: [完全相同的, 'She would require two thousand pots by October, every one of them identical and entirely handmade.']
  guarantee: [保证, 'Could he guarantee that?']
  glaze: [釉, 'You can put any glaze you like on a pot, and that is only decoration.']
  accurate: [准确的, 'I am a professional interpreter now, and my colleagues consider me almost painfully accurate.']
patterns: ['When she remarked that …, I informed him that …', 'I would like to report that … In fact …']
hardPoints: |-
  识别反语：比较叙述者说的和实际发生的。wheel 指拉坯的转盘，mould 指模具。可用这一句示范：
  “Under my management, these two disagreeable people were rapidly becoming friends.” (p. 3)
stages:
  warmUp:
    teacher: 给出情境：Your grandpa tastes a foreign guest’s cake and says in Chinese, “Too sweet!” The guest asks what he said. What do you tell her? 请两三名学生回答，暂不评价。
    slides:
      - { aims: [我能引用原文解释人物的选择。, 我能读出叙述中的幽默和反语。, 我能说明得体与欺骗的界线。] }
      - { question: "Your grandpa tastes a guest’s cake and says in Chinese, “Too sweet!”\nShe asks what he said. What do you tell her?", title: 'What would you say?' }
  before:
    teacher: |-
      出示封面：Who has the most power in this room? Why?
      借助原句教学六个重点词，请学生据此预测冲突。
    slides:
      - { cover: 'Who has the most power in this room? Why?' }
      - { cards: [interpret, negotiation, identical, guarantee, glaze, accurate] }
  roles:
    teacher: |-
      发放文本，五人一组分配角色。默读八分钟，再用其余时间写角色笔记，每个观点标出页码。
      巡视时提示篇章解读者关注第 4 页末和第 7 页。
    slides:
      - { text: ['Discussion Leader: write two “why” questions about the father.', 'Summariser: tell the story in four sentences.', 'Word Master: find three grand words used for small things.', 'Passage Person: choose the moment when everything changes.', 'Connector: when has someone in your family surprised you?'], title: Your role }
      - { pages: [1, 7] }
  circle:
    teacher: |-
      请讨论组长主持，每人先发言一分钟，再自由回应。
      讨论停滞时追问：He stays silent for an hour. Why does he speak now? 预期：前几次改的是语气，最后一次改的是事实和承诺。
    slides:
      - { text: ['How is her last “translation” different from the others?', '• On page …, it says …', '• I agree, and …', '• I see it differently because …'], title: Talk in your circle }
  practice:
    teacher: |-
      1. 把原话与“译文”配对，请学生指出哪一句越过了界线。
      2. 解读第 7 页的比喻。
    slides:
      - { match: { It would look like a boiled pig.: That is a fascinating suggestion., Your prices are ridiculous.: She is impressed by your confidence., She can drink out of a bucket.: There is room for negotiation., 'No. Three hundred, and no two alike.': That will be no problem. }, title: 'What was said, and what she reported' }
      - { choice: 'On page 7, what does the glaze on a pot stand for?', title: Read the image, options: [A high price, Polite wording, A false promise, Skill in English], correctIndex: 1, notes: 追问 And what does “it holds more than it does” stand for? 预期：虚假的承诺。 }
  after:
    teacher: |-
      请两组的总结者汇报“我”对父亲看法的变化。
      回到导入的情境：Where is the line between being polite and lying? Would you change your answer now?
    pupils: 汇报本组的发现；重新回答导入的问题，引用故事说明理由。
    check: 汇报能否说清前后的变化；立场是否有原文依据。
    slides:
      - { storyMap: { At first: She thinks him rude and herself civilised., In the workshop: She sees that he will not lie for money., In the end: She sees that his silence can be kindness. }, title: How she sees her father }
      - { question: 'Where is the line between being polite and lying?', title: 'What do you think?', answer: 'One view: we may soften how a thing is said, but not change the facts that someone will act on.' }
  close:
    slides: [{ record: 5 }]
board: |-
  The Interpreter
  the glaze = how we say it    |    what the pot holds = the facts
  rude  →  honest  →  quietly kind
  On page …, it says …
homework:
  basic: 重读全文，朗读第 5 页并录音（或读给家人听），完成测验。
  further: 摘录两处反语，各用一句英文写出叙述者真正的意思。
  challenge: 以父亲的口吻写约 100 词，讲述转盘停下的那一刻。
