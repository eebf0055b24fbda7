zh-Hans:
  title: 四十五人的班，怎样让人人都读
  summary: 指导性阅读、拼图阅读和阅读圈各适合什么时候用。
  sections:
    问题出在哪里: |
      老师提问、学生举手，一节课下来开口的往往是同样的十个人。下面三种方法做的是同一件事：给每个学生一份别人替不了的任务。
    指导性阅读：想听清每个人时: |
      按水平分组，老师一次只带一组，其余各组做不需要帮助的事，比如两人互读、完成学习单。组内每人按自己的速度轻声读，老师逐个听，记下读错的词。大班一节课带不完所有组，排一张两周的轮换表即可。
    拼图阅读：文本能拆开时: |
      把文本分成三四段，每个“专家组”读透一段，再重新编组，每人向新同伴讲自己那一段。它适合各部分相对独立的科普和多情节故事。关键是讲的时候合上书，只看关键词，否则就成了轮流朗读。
    阅读圈：文本值得争论时: |
      四到六人读同一章，各领一个角色，比如提问、概括、找好词、联系生活，先独立准备，再讨论，下一次轮换。角色单只是拐杖：第一次请一个小组当众示范，并给出 I agree because… 这样的句式；等学生能自己聊起来，就可以撤掉。
    三条共同的规矩: |
      先讲清任务，再让学生移动。用看得见的计时器。事先说明汇报人是随机抽的，这样小组就得让每个人都弄懂。
en:
  title: Getting all forty-five to read
  summary: When to use guided reading, a jigsaw or a literature circle.
  sections:
    The trouble with hands up: |
      When the teacher asks and pupils volunteer, the same ten tend to speak. The three methods below all do one thing about it: they give each pupil a task that nobody else can do for them.
    Guided reading, to hear each pupil: |
      Group by level and sit with one group, while the others do something that needs no help, such as paired reading or the worksheet. Each pupil reads softly at their own pace as you listen in turn and note misread words. A large class will not fit into one period, so keep a two-week rota.
    A jigsaw, when the text comes apart: |
      Cut the text into three or four parts. Each expert group masters one, then the groups are remixed and each pupil teaches their part. It suits factual books and stories with separate episodes. Have pupils speak from key words with the book shut, or it turns into reading aloud in turn.
    A literature circle, when the text is worth arguing over: |
      Four to six pupils read the same chapter, each with a role such as asking, summing up, collecting words or linking to life. They prepare alone, discuss, and change roles next time. Have one group model it first, and give frames such as “I agree because…”. Drop the role sheets once talk runs without them.
    Three rules for all of them: |
      Explain the task before anyone moves. Use a timer that everyone can see. Say beforehand that the reporter will be picked at random, so that a group has to bring everyone along.
