zh-Hans:
  title: 图片环游：先看，再猜，后读
  summary: 怎样带低年级学生读一本绘本，而不是逐句翻译。
  sections:
    为什么先遮住文字: |
      七八岁的孩子能从一幅图里看懂很多东西，能读懂的英文却很少。先看图，是让他们带着意思去遇见文字：已经发现小猫把篮子当成了床，再看到 bed，这个词就有了着落。
    每一页的四步: |
      观察：What can you see? 给几秒钟安静的时间。
      预测：What will happen? Why do you think so?
      揭示：亮出文字，老师读一遍。
      核对：Were we right? 猜错了也有价值，请学生指出是哪条线索让他改变了想法。
    不必每页都停: |
      每页都提问，故事就碎了。备课时选三四个转折点停下来，其余的页顺畅地读过去。结尾最好留着不讲，让学生在自主阅读时自己发现。
    学生说中文怎么办: |
      先肯定他的发现，再用简单的英文说一遍，请全班跟一次。学生说“它害怕了”，你接 Yes, he is scared。想法是孩子的，语言由你补上。只有图画和动作都说不清的词，才直接给中文。
    留出自己读的时间: |
      图片环游是阅读的准备，不能代替阅读。四十分钟的课，至少留五六分钟让每个孩子指着文字从头读到尾。这时走到两三名学生身边听一听，比全班齐读更能看出谁真的会了。
en:
  title: "The picture walk: look, guess, then read"
  summary: How to take young pupils through a picture book without translating it line by line.
  sections:
    Why hide the text first: |
      A child of seven understands a great deal from a picture, and very little from English print. Looking first lets them meet the words with the meaning already in hand. Once they have seen the cat asleep in a basket, the word “bed” has somewhere to land.
    Four steps on a page: |
      Look: What can you see? Allow a few quiet seconds.
      Predict: What will happen? Why do you think so?
      Reveal: show the text, and read it once.
      Check: Were we right? A wrong guess is useful too. Ask which clue changed their minds.
    Do not stop on every page: |
      Questions on every page break a story into crumbs. Choose three or four turning points when you plan, and read smoothly through the rest. If you can, hold back the ending for pupils to find when they read alone.
    When a pupil answers in Chinese: |
      Welcome the idea, say it again in simple English, and have the class repeat it once. The thought is the child's, and you supply the language. Translate only the words that neither a picture nor a gesture can explain.
    Leave time to read: |
      A picture walk prepares for reading and does not replace it. In forty minutes, keep at least five or six for every child to read from start to finish, finger under the words. Listening to two or three of them then tells you more than a chorus does.
