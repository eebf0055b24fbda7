import { SoundBar } from './SoundBar'
import { useRecordingSound } from './useRecordingSound'

/** Plays a Recording. Nothing is fetched until Play is pressed. */
export const RecordingPlayer = ({ recording }) => <SoundBar sound={useRecordingSound(recording)} />
