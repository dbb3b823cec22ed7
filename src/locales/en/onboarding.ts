export const onboarding = {
  progress: 'Step {{step}} of {{stepCount}}',
  diagnosis: {
    title: 'Where are you with your gallstones?',
    hint: 'You can change this later in Settings.',
    new: { title: 'Newly diagnosed', hint: "I'm still working out what I can eat" },
    awaitingSurgery: { title: 'Awaiting surgery', hint: 'I want fewer attacks until my operation' },
    dietManaged: { title: 'Managing with diet', hint: "I'm living with gallstones for now" },
  },
  triggers: {
    title: 'Which foods have hurt before?',
    hint: "Pick only the ones you're fairly sure about, or none. Gallwise already watches for fatty food, and learns the rest from your diary.",
    addOwn: 'Add your own',
    placeholder: 'For example, shrimp',
    tooLong: 'Use {{length}} characters or fewer for each food.',
    empty: 'Type a food first.',
  },
  finish: 'Finish',
  loading: 'Opening your diary…',
  loadFailed: {
    title: "Can't open your diary yet",
    server: 'This phone needs a connection once to fetch your profile. You can still log an attack.',
    outdatedApp: 'A newer version of Gallwise saved this diary. Update the app to open it.',
    device: "This phone's storage couldn't be read. Nothing has been erased.",
  },
} as const;
