zh-Hans:
  title: 从目标到作业：怎样知道学生学会了
  summary: 写看得见的目标，在课上检查，再让作业决定下一节课。
  sections:
    把目标写成看得见的事: |
      “理解故事”没法检查，“借助结构图，用四句话复述故事”就可以。写目标时问自己：下课前，我看到或听到什么，才算学生做到了？一节课三四条就够。
    每条目标都有一次检查: |
      检查不等于考试。举手选答案、给句子排序、同桌互相复述，都能在一分钟内告诉你全班的情况。要点是让所有人同时作答，并且先想好：如果三分之一的人错了，我怎么办？
      如果一条目标在任何环节都没有被检查，要么补上检查，要么删掉这条目标。
    作业少而准: |
      基础任务人人能独立完成，十到十五分钟为宜；提升和拓展任务让学生自选。不要在课上讲测验的原题，否则分数反映的是记忆，而不是阅读。家里不方便用手机的学生，给他纸质的同一份任务。
    把错误带回课堂: |
      很多人答错的题，先看题目本身有没有问题。题目没问题，就在下节课开头花三分钟重做，请学生回到书里找依据。只展示题目，不展示姓名。很多人读错的词，也在这时一起再读一遍。
    反思写三句就够: |
      哪条目标达到了，证据是什么？学生卡在哪里？下次改哪一处？趁刚下课写下来。同一份教案在两个班的效果常常不同，所以反思要按班写。
en:
  title: "From objective to homework: knowing what they learned"
  summary: Write objectives that you can see, check them in class, and let homework shape the next lesson.
  sections:
    Write what can be seen: |
      “Understand the story” cannot be checked. “Retell the story in four sentences from the map” can. Ask what you would have to see or hear before the bell to know that pupils can do it. Three or four objectives are enough for a period.
    One check for each objective: |
      A check is not a test. A show of hands, putting sentences in order or retelling to a partner tells you about the whole class in a minute. Have everyone answer at once, and decide beforehand what you will do if a third of them are wrong.
      If no stage checks an objective, add a check or drop the objective.
    Keep homework short and exact: |
      Everyone should manage the basic task alone in ten or fifteen minutes, and the further tasks are a choice. Do not teach the quiz's own questions, or its score will measure memory and not reading. A pupil who cannot use a phone at home gets the same task on paper.
    Bring mistakes back to class: |
      When many miss a question, first see whether the question is at fault. If it is sound, spend three minutes on it at the start of the next lesson, and have pupils find the evidence in the book. Show the question and no names. Say the commonly misread words together then too.
    A reflection needs three sentences: |
      Which objective was met, and how do you know? Where did pupils get stuck? What one thing will you change? Write it straight after the lesson. One plan often goes differently in two classes, so write one for each.
