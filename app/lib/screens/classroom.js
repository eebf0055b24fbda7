export { CoursewareEditorScreen } from './courseware/CoursewareEditorScreen'
export { TaughtLessonScreen } from './taught/TaughtLessonScreen'
export { PlayerScreen } from './player/PlayerScreen'
