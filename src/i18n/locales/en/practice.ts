export const practice = {
  title: "Practice",
  step: "Step {{number}} of {{total}}",
  play: "Play again",
  stop: "Stop",
  next: "Next",
  previous: "Previous",
  done: "Done",
  soundOff: "Cue sound is off, so you feel the ticks as vibrations.",
  allOff: "Cue sound and haptics are off. Turn one on in Settings to try this.",
  hapticsOff: "Haptics are off. Turn them on in Settings to feel this.",
  lessons: {
    side: {
      title: "Left and right",
      text: "Ticks come from the side where the code is. Headphones make this clearest. Here the code is on the left, then on the right.",
    },
    aim: {
      title: "Higher means on target",
      text: "The pitch rises as the code nears the centre. Turn the phone until the ticks are highest.",
    },
    distance: {
      title: "Faster means closer",
      text: "The ticks speed up as you move towards the pack.",
    },
    tone: {
      title: "The steady tone",
      text: "The ticks become a steady tone when the pack is straight ahead and within reach.",
    },
    ready: {
      title: "Product ready",
      text: "Three quick vibrations mean that the product has been read. You then hear its name, and can open its details.",
    },
    allergen: {
      title: "Allergen alert",
      text: "Five strong vibrations mean that the product contains, or may contain, an allergen that you chose in Settings.",
    },
  },
};
