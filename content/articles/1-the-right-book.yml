zh-Hans:
  title: 为什么要读“刚刚好”的书
  summary: 分级阅读的道理，以及怎样为一个水平参差的班级选书。
  sections:
    注意力是有限的: |
      孩子读英文时同时在做两件事：认出每个词，再把词连成意思。认词越费力，留给理解的注意力就越少。一页上的生词太多，孩子即使查完了每个词，也常常说不出这一页讲了什么。
      分级阅读的出发点很朴素：让文本里绝大部分内容是学生已经会的，只留一小部分新东西，靠图画和上下文就能猜个大概。
    三种难度，三种用途: |
      请学生朗读一百词左右，数一数读错的词。准确率在 95% 以上，这本书可以自己读，适合作业和假期；90%–94%，有老师带着能读，适合课堂；低于 90%，先放一放，或者改成听。
      所以课堂用书可以比作业用书略难。回家以后没有人搭支架，作业宁易勿难。
    一个班不是一个水平: |
      同一个班里，最强和最弱的学生相差三四个级别很常见。全班共读时，选中间水平的书，给吃力的学生预听和词卡，给轻松的学生更开放的问题。课后则各读各的，按能力值布置不同的书。
      不要公布谁在第几级。级别是给书贴的标签，不是给孩子贴的。
    数字只是起点: |
      本应用的级别主要根据词汇、句长和篇幅估算，看不出一个孩子是否喜欢恐龙，也看不出故事需要多少生活经验。孩子对话题着迷时，可以让他试试更难的书；想重读一本简单的旧书，也不必阻止。
    明天可以试试: |
      挑出你最拿不准的三名学生，各听他们读一页。如果结果和能力值明显不符，相信你的耳朵，并在学生页面里校正。
en:
  title: Why “just right” books work
  summary: The reasoning behind graded reading, and how to choose for a class of mixed levels.
  sections:
    Attention is limited: |
      A child reading English does two things at once: recognises each word, and joins the words into meaning. The harder the first is, the less attention is left for the second. With too many new words on a page, a child can look up every one and still not know what happened.
      Graded reading starts from a plain idea. Nearly all of a text should be known already, and the little that is new should be guessable from pictures and context.
    Three difficulties, three uses: |
      Have a pupil read about a hundred words aloud, and count the misread ones. At 95% or more, the book is one to read alone, for homework and holidays. At 90–94% it can be read with help, in class. Below that, put it aside or listen to it.
      So a class book can be a little harder than a homework book. Nobody is there to help at home, so err on the easy side.
    A class is not one level: |
      Three or four levels often lie between the strongest and the weakest pupil. For a shared book, aim at the middle. Let those who struggle hear it first and see the word cards, and ask the others more open questions. For homework, give each pupil a book at their own level.
      Do not announce who is at which level. A level labels a book, not a child.
    The number is a starting point: |
      This app estimates a level mainly from vocabulary, sentence length and length. It cannot see that a child loves dinosaurs, or how much of life a story assumes. Let a child who loves the subject try something harder, and let one who wants an old, easy favourite have it.
    Try it tomorrow: |
      Pick the three pupils you are least sure of, and hear each read a page. If what you hear disagrees with the ability score, trust your ears and correct the score on the pupil's page.
