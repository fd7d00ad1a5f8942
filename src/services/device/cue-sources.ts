import pan0Pitch0 from "../../../assets/sounds/tick-pan0-pitch0.wav";
import pan0Pitch1 from "../../../assets/sounds/tick-pan0-pitch1.wav";
import pan0Pitch2 from "../../../assets/sounds/tick-pan0-pitch2.wav";
import pan0Pitch3 from "../../../assets/sounds/tick-pan0-pitch3.wav";
import pan0Pitch4 from "../../../assets/sounds/tick-pan0-pitch4.wav";
import pan1Pitch0 from "../../../assets/sounds/tick-pan1-pitch0.wav";
import pan1Pitch1 from "../../../assets/sounds/tick-pan1-pitch1.wav";
import pan1Pitch2 from "../../../assets/sounds/tick-pan1-pitch2.wav";
import pan1Pitch3 from "../../../assets/sounds/tick-pan1-pitch3.wav";
import pan1Pitch4 from "../../../assets/sounds/tick-pan1-pitch4.wav";
import pan2Pitch0 from "../../../assets/sounds/tick-pan2-pitch0.wav";
import pan2Pitch1 from "../../../assets/sounds/tick-pan2-pitch1.wav";
import pan2Pitch2 from "../../../assets/sounds/tick-pan2-pitch2.wav";
import pan2Pitch3 from "../../../assets/sounds/tick-pan2-pitch3.wav";
import pan2Pitch4 from "../../../assets/sounds/tick-pan2-pitch4.wav";
import pan3Pitch0 from "../../../assets/sounds/tick-pan3-pitch0.wav";
import pan3Pitch1 from "../../../assets/sounds/tick-pan3-pitch1.wav";
import pan3Pitch2 from "../../../assets/sounds/tick-pan3-pitch2.wav";
import pan3Pitch3 from "../../../assets/sounds/tick-pan3-pitch3.wav";
import pan3Pitch4 from "../../../assets/sounds/tick-pan3-pitch4.wav";
import pan4Pitch0 from "../../../assets/sounds/tick-pan4-pitch0.wav";
import pan4Pitch1 from "../../../assets/sounds/tick-pan4-pitch1.wav";
import pan4Pitch2 from "../../../assets/sounds/tick-pan4-pitch2.wav";
import pan4Pitch3 from "../../../assets/sounds/tick-pan4-pitch3.wav";
import pan4Pitch4 from "../../../assets/sounds/tick-pan4-pitch4.wav";
import pan5Pitch0 from "../../../assets/sounds/tick-pan5-pitch0.wav";
import pan5Pitch1 from "../../../assets/sounds/tick-pan5-pitch1.wav";
import pan5Pitch2 from "../../../assets/sounds/tick-pan5-pitch2.wav";
import pan5Pitch3 from "../../../assets/sounds/tick-pan5-pitch3.wav";
import pan5Pitch4 from "../../../assets/sounds/tick-pan5-pitch4.wav";
import pan6Pitch0 from "../../../assets/sounds/tick-pan6-pitch0.wav";
import pan6Pitch1 from "../../../assets/sounds/tick-pan6-pitch1.wav";
import pan6Pitch2 from "../../../assets/sounds/tick-pan6-pitch2.wav";
import pan6Pitch3 from "../../../assets/sounds/tick-pan6-pitch3.wav";
import pan6Pitch4 from "../../../assets/sounds/tick-pan6-pitch4.wav";
import tone from "../../../assets/sounds/tone.wav";

/** Indexed by pan step, then pitch step (tick-steps.ts). `npm run generate:sounds` writes the files. */
export const TICK_SOURCES = [
  [pan0Pitch0, pan0Pitch1, pan0Pitch2, pan0Pitch3, pan0Pitch4],
  [pan1Pitch0, pan1Pitch1, pan1Pitch2, pan1Pitch3, pan1Pitch4],
  [pan2Pitch0, pan2Pitch1, pan2Pitch2, pan2Pitch3, pan2Pitch4],
  [pan3Pitch0, pan3Pitch1, pan3Pitch2, pan3Pitch3, pan3Pitch4],
  [pan4Pitch0, pan4Pitch1, pan4Pitch2, pan4Pitch3, pan4Pitch4],
  [pan5Pitch0, pan5Pitch1, pan5Pitch2, pan5Pitch3, pan5Pitch4],
  [pan6Pitch0, pan6Pitch1, pan6Pitch2, pan6Pitch3, pan6Pitch4],
];

export const TONE_SOURCE = tone;
