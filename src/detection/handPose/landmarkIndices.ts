export const HAND_LANDMARK_COUNT = 21;
export const WRIST = 0;
export const THUMB = { knuckle: 2, tip: 4 };
export const INDEX_FINGER = { knuckle: 5, joint: 6, tip: 8 };
export const MIDDLE_FINGER = { knuckle: 9, joint: 10, tip: 12 };
const RING_FINGER = { knuckle: 13, joint: 14, tip: 16 };
export const LITTLE_FINGER = { knuckle: 17, joint: 18, tip: 20 };
export const FINGERS = [INDEX_FINGER, MIDDLE_FINGER, RING_FINGER, LITTLE_FINGER];
