export const editor = {
  title: 'Your plan',
  start: {
    auto: 'Lay out my rooms',
    nothing: 'Your home lists no rooms or devices yet. You can still draw it.',
    noAnswer: 'Your home did not answer, so its rooms are unknown. Try again once it is connected.',
  },
};
