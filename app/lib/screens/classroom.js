// One bundle, so that a lesson that was loaded can also be ended offline.
export { CoursewareEditorScreen } from './courseware/CoursewareEditorScreen'
export { TaughtLessonScreen } from './taught/TaughtLessonScreen'
export { PlayerScreen } from './player/PlayerScreen'
