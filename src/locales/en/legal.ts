export const legal = {
  contact: 'Questions or requests: {{email}}',
  healthSources: 'Health sources and method',
  disclaimer: {
    title: 'Medical disclaimer',
    sections: [
      {
        heading: 'Information, not medical care',
        text: 'Gallwise is for education and information only. It is not a medical device, and it does not diagnose, treat, cure or prevent any condition. Ask your doctor before you change your diet or treatment.',
      },
      {
        heading: 'During an attack',
        text: "Seek medical care. Don't wait for the app, and don't use it to decide that you can do without help.",
      },
      {
        heading: 'A score is an estimate',
        text: '"Lower risk for you" never means that a meal cannot cause pain. Photos hide fat, labels change, and attacks also happen with no food to blame.',
      },
      {
        heading: 'Not an allergy check',
        text: 'Gallwise ignores "may contain" warnings and can miss ingredients. If you have an allergy, always read the package or ask the cook.',
      },
      {
        heading: 'Keep eating',
        text: "Don't go fat-free, skip meals or lose weight fast. Diet does not remove stones or prevent every attack.",
      },
    ],
  },
  privacy: {
    title: 'Privacy policy',
    sections: [
      {
        heading: 'What we keep',
        text: 'Your e-mail address, profile, triggers, meals, meal photos, attacks, notes, saved recipes and the labels you confirm. We also keep your time zone, your scan counts and your subscription status. We use them only to run Gallwise for you. We show no ads, sell no data and do not track you.',
      },
      {
        heading: 'Where it is kept',
        text: "On your phone, and in your account on our servers so that a new phone gets your diary back. Sign-in and the diary are hosted on Google's Firebase. Photos are in private storage that only your account can open.",
      },
      {
        heading: 'AI meal reading',
        text: 'With your permission, the meal photos you scan and the names of foods to explain or swap are sent to a third-party AI model. Your name, e-mail, notes and attacks are not. Location data is removed from each photo first. Labels are read on your phone. You can withdraw permission in Settings.',
      },
      {
        heading: 'Photos',
        text: 'A photo is deleted when you discard its result or delete its meal. Uploads that never become a meal are removed after 24 hours.',
      },
      {
        heading: 'Crash reports',
        text: 'If the app fails, Sentry receives the kind of error, where in the code it happened, and technical details of the app and phone. Reports hold no photos, notes, foods or barcodes.',
      },
      {
        heading: 'Purchases',
        text: 'Apple or Google handles payment. We receive confirmation of your subscription, never your card details.',
      },
      {
        heading: 'Your choices',
        text: 'We keep your data until you delete it. You can correct or delete any entry, export everything, or delete your account in Settings, on any plan. Signing out leaves your diary on the phone for your next sign-in; uninstalling the app removes that copy.',
      },
    ],
  },
  terms: {
    title: 'Terms of use',
    sections: [
      {
        heading: 'The service',
        text: 'Gallwise helps adults keep a food and symptom diary and estimate how likely a food is to bother them. It is for personal use. It gives information, not medical advice, and we cannot promise that a score or a product record is right.',
      },
      {
        heading: 'Your account and content',
        text: 'Keep your password private. What you log stays yours; you allow us to store and process it so that the app works. Upload only photos that you have the right to use.',
      },
      {
        heading: 'Premium',
        text: 'Premium is billed by the App Store or Google Play at the price shown before you buy. It renews until you cancel in your store account, at least 24 hours before the period ends. The store handles refunds. One subscription unlocks one Gallwise account. Deleting your account does not cancel it.',
      },
      {
        heading: 'Fair use',
        text: 'Unlimited scans are for one person. To stop automated use, Premium pauses after 200 photo scans, 2,000 barcode scans or 200 swaps in one day.',
      },
      {
        heading: 'Ending and changes',
        text: 'You can stop and delete your account at any time. If these terms change, the app will show the new version. Nothing here limits the rights that the law gives you as a consumer.',
      },
    ],
  },
  sources: {
    title: 'Sources and licences',
    sections: [
      {
        heading: 'Packaged food',
        text: 'The product catalog is built from Open Food Facts (openfoodfacts.org). It is the work of its contributors and is available under the Open Database License (opendatacommons.org/licenses/odbl).',
      },
      {
        heading: 'Fat and portion figures',
        text: 'US Department of Agriculture: Standard Reference 28 and the Food and Nutrient Database for Dietary Studies. Both are in the public domain.',
      },
      {
        heading: 'Typeface and icons',
        text: 'Inter, by the Inter Project Authors, under the SIL Open Font License 1.1. Lucide icons, under the ISC License.',
      },
      {
        heading: 'Software',
        text: 'React Native, Expo, React Navigation, FlashList, React Hook Form, Zustand, Zod, i18next, date-fns, Papa Parse, parse-ingredient and the Sentry SDK, under the MIT License. The Firebase SDK, under the Apache License 2.0.',
      },
    ],
  },
} as const;
