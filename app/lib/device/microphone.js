/** Why this device cannot record whatever the user allows: 'insecure', 'unsupported' or undefined. */
export const recordingObstacle = () => undefined
