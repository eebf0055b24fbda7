method: literatureCircle
grade: 12
minutes: 45
theme: society
analysis:
  what: 学徒修复名画时发现，画中最受推崇的回望者竟是师父年轻时闯祸后补画的。师父坦白往事，把决定权交给学徒。学徒既没有除去补笔，也没有隐瞒，博物馆的标签最终写上了师父的名字。
  why: 故事追问艺术的价值来自何处，以及两条正当原则冲突时该如何抉择。师父一生的严苛与最后的坦白，写出了诚实的分量。
  how: 第一人称，三个小标题对应“规矩—发现—抉择”。语体正式而克制，多长句；首页的规矩是伏笔，专家的解读与真相构成情境反讽。人物和画作均为虚构。
learners: 面向高三学生。他们熟悉高考记叙文，但较少接触正式语体和没有标准答案的两难问题。本文生词较多，请学生课前通读一遍，课上带着角色任务重读，不逐句翻译。
objectives:
  understand: 梳理往事与现实两条线索，解释首页的规矩与真相之间的关系。
  words: 在语境中理解并运用 restorer, integrity, patch, anonymous, conceal, principle。
  share: 完成角色任务，引用原文分析伏笔或反讽，并回应不同的意见。
  respond: 权衡两种立场，就文物修复中的“真”提出有依据的看法。
words:
  restorer: [修复师, He was the most distinguished restorer of paintings in Suzhou]
  integrity: [正直；操守, a man of such severe integrity that dealers lowered their voices when passing his window]
  patch: [补丁, 'On the ninth day I arrived at the passenger, and perceived that he was sitting on a patch.']
  anonymous: [佚名的, It is generally agreed to express the anonymous artist's grief at the fall of the Song dynasty.]
  conceal: [掩盖, the new backing would conceal the evidence for another century]
  principle: [原则, Our principles required the removal of any false addition]
patterns: [such … that …, A is preferable to B.]
hardPoints: |-
  remount（重新装裱）、backing paper（背纸）、commission（委托）直接给出释义。长句先去掉插入的从句，找出主干：
  “Thus the grief of a fallen dynasty, on which a generation of students had been examined, was in reality the fear of a boy listening for footsteps.” (p. 5)
stages:
  warmUp:
    teacher: 提问：A painting moves you to tears. Then you learn that it is a fake. Were your tears a mistake? 举手表决，记下人数，课末再表决一次。
    slides:
      - { aims: [我能梳理两条线索，找出伏笔。, 我能引用原文分析反讽。, 我能权衡两种立场并说明自己的看法。] }
      - { question: "A painting moves you to tears. Then you learn that it is a fake.\nWere your tears a mistake?", title: Take a side }
  before:
    teacher: |-
      出示封面：What should a restorer do, and never do?
      借助原文教学六个重点词，请学生用其中两个词说说预习时的印象。
    pupils: 谈对修复师的理解；在句子中猜词义，用新词说出初读印象。
    slides:
      - { cover: 'What should a restorer do, and never do?' }
      - { cards: [restorer, integrity, anonymous, patch, conceal, principle] }
  roles:
    teacher: |-
      五人一组分配角色，带着任务重读，每个观点标出页码。
      巡视时提示：Now that you know the secret, read page 1 again. What looks different?
    slides:
      - { text: ['Discussion Leader: write two questions with no easy answer.', 'Summariser: tell the events in the order they really happened.', 'Word Master: put three formal phrases into plain English.', 'Passage Person: find a line that means more on a second reading.', 'Connector: link the story to a real repair, copy or confession.'], title: Your role }
      - { pages: [1, 7] }
  circle:
    teacher: |-
      请讨论组长主持，每人先发言一分钟，再自由回应。
      讨论停滞时追问：Does the secret make Master Lu’s rule false, or explain it? Was it fair to leave the decision to his apprentice?
    slides:
      - { text: ['Does the secret make Master Lu’s rule false, or explain it?', '• On page …, it says …', '• That suggests …', '• I take your point, but …'], title: Talk in your circle }
  practice:
    teacher: |-
      1. 把正式表达与日常说法配对，体会克制的语气。
      2. 分析第 5 页末句的反讽，请学生说出反差的两端。
    slides:
      - { match: { the silk had perished: the cloth had rotted away, he related the circumstances: he told me what happened, in every particular but one: except for one detail, competent but unremarkable: good but not special }, title: Say it plainly }
      - { choice: 'What is ironic about the experts’ view of the painting?', title: Find the irony, options: [They praised it without ever seeing it., They knew the secret and kept silent., They found a nation’s grief in a boy’s fear., They preferred the blank patches to the figure.], correctIndex: 2 }
  after:
    teacher: |-
      请两组汇报，完成两难结构图。
      再次表决导入的问题，请改变立场的学生说明原因：Is the painting worth less now, or more?
    pupils: 汇报本组的分歧；再次表决，引用原文说明立场。
    check: 能否公正地转述对方的立场，再用原文支持自己的看法。
    slides:
      - { storyMap: { One principle: Remove any false addition., The other: Destroy nothing that is part of a painting’s history., The temptation: 'Say nothing, since the public loves it.', Your choice: null }, title: The dilemma }
      - { question: 'Is the painting worth less now, or more?', title: 'What do you think?', answer: "Less: its most famous detail is not from the Song dynasty.\nMore: the feeling was real, and now we know whose it was." }
  close:
    slides: [{ record: 1 }]
board: |-
  The Restorer
  the rule  →  the patch  →  the confession  →  the label
  remove what is false    ⇄    keep what is history
  a dynasty’s grief  /  a boy’s fear
homework:
  basic: 重读全文，朗读第 1 页并录音（或读给家人听），完成测验。
  further: 写一篇约 60 词的概要，用上 patch, conceal, principle。
  challenge: 续写约 150 词，首句为 On the morning the new label went up, I arrived before the doors opened.
