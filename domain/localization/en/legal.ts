export const legal = {
  agreement: {
    // A change of meaning needs a new `CURRENT_AGREEMENT_VERSION`.
    title: 'Terms and rental agreement',
    introduction:
      'Anyspoke lets you rent bikes from independent operators with one account. These terms are between you and Anyspoke. Each rental is between you and the operator named on the bike, on these same terms.',
    account: {
      heading: '1. Your account',
      body: 'You must be at least 18 and able to ride safely. Keep your details accurate and your sign-in codes to yourself. Only you may ride a bike that you unlock, and you can have one ride open at a time.\nSome fleets are private, and some ask you to verify your ID or to photograph the bike before and after a ride.',
    },
    costs: {
      heading: '2. What a ride costs',
      body: 'You pay the prices shown before you start: an unlock fee, plus the operator’s rate for each started minute or block of time, from when the lock opens until it closes. Where the operator has a daily cap, you pay no more than that for each 24 hours. The app says whether the operator’s tax is included or added.\nPaused time is free, and the bike stays yours. A ride that stays paused for 24 hours is ended after a warning. If the lock doesn’t open, you pay nothing.',
    },
    returning: {
      heading: '3. Returning the bike',
      body: 'End your ride in a parking area shown on the map. Elsewhere inside the fleet’s boundary the operator may charge an out-of-area fee, on top of any daily cap. You see that fee and confirm it first. A ride can’t end outside the boundary, or in a no-parking or no-riding zone.\nIf the lock won’t close, report it from the ride screen. The meter stops if the lock confirms the fault, and twice in 30 days on your word alone. Otherwise it runs until the lock closes.',
    },
    bookings: {
      heading: '4. Bookings',
      body: 'A booking covers all rides inside its time window. You pay when you book or at the first unlock, as you choose. A pay-at-unlock booking that nobody unlocks within 24 hours of its start is cancelled at no cost.\nCancel before the window starts, or within 10 minutes of booking if no ride has begun, for a full refund to the way you paid. You also get a full refund after that if no ride has begun and no bike is available or an unlock has failed.\nTime after the window ends costs the usual rate, up to any daily cap. If you organize a group, you pay for everyone’s bikes, late time and out-of-area fees. Each rider needs their own account.',
    },
    paying: {
      heading: '5. Paying',
      body: 'Eligible coupons apply first, then your wallet balance. You allow us to charge the rest to your saved payment method on the operator’s behalf. An amount below the minimum card charge is waived four times in 30 days; after that we charge the minimum and add the difference to your wallet. Every charge has an itemized receipt.\nIf a payment is declined, you still owe it and can’t start another ride until it is paid. Coupons and wallet credit can’t be transferred or exchanged for cash. If a charge looks wrong, open its receipt and ask for help.',
    },
    care: {
      heading: '6. Riding and care of the bike',
      body: 'Check the brakes, tires and lights before you set off, and report a faulty bike instead of riding it. Follow traffic laws, wear a helmet where the law requires one, and never ride under the influence of alcohol or drugs. Carry passengers or loads only on a bike built for them.\nThe bike is in your care until the ride ends. Tell us as soon as you can about a crash, theft or damage. The operator may claim from you for fines, and for loss or damage that you cause deliberately or carelessly, but not for normal wear. Such claims are never charged automatically.',
    },
    liability: {
      heading: '7. Risk and responsibility',
      body: 'Cycling carries a risk of injury, and a rental includes no insurance from Anyspoke. Operators are responsible for maintaining their bikes. We can’t promise that a bike is always available. Nothing here limits your rights as a consumer, or any liability that the law doesn’t allow to be limited.',
    },
    changes: {
      heading: '8. Changes and closing your account',
      body: 'When these terms change, we ask you to sign again before your next ride. You can delete your account under Profile once no ride, booking or payment is open. We may close an account that seriously or repeatedly breaks these terms.',
    },
  },
  privacy: {
    title: 'Privacy',
    introduction:
      'Anyspoke collects what it needs to rent you a bike and charge the right amount. We don’t sell your data, and the app has no advertising or analytics trackers.',
    account: {
      heading: 'Your account',
      body: 'We store your email address, your name, your language and region settings, your phone number and billing details if you give them, and your signature of each version of the agreement. We also keep your rides, bookings, the email addresses you invite or share a ride with, your receipts, wallet, coupons, alerts, feedback, problem reports and support conversations.\nTo prevent abuse, we briefly count the sign-in requests that come from your IP address.',
    },
    location: {
      heading: 'Your location',
      body: 'The app uses your location to show nearby bikes and to check where a ride ends. We store where each ride starts and ends, but not your route. Other riders can’t see your bike on the map while you ride.\nIf you share a ride, the rider you choose sees your name and latest position until you stop sharing or the ride ends.',
    },
    photos: {
      heading: 'Your photos',
      body: 'Photos of a bike record its condition and how it was parked. The photos of your ID and your selfie are seen only by the person who reviews them. They can’t be opened in the app, and we delete them after the review. Only the result is kept, with the reason for a rejection.',
    },
    payments: {
      heading: 'Your payments',
      body: 'You enter card details on our card processor’s page, or use Apple Pay or Google Pay. We never see your full card number. We store a reference to the payment method and the details that help you recognize it, such as its last four digits.',
    },
    recipients: {
      heading: 'Who else sees your data',
      body: 'The operator of a bike sees what it needs to handle your rental, including your bike photos, feedback and problem reports. Reports are emailed to the operator without your name or contact details.\nPeople you invite to a booking see your name. If you join a booking, its organizer sees your email address and gets the receipts for your rides in it, without your photos or where you parked.\nGoogle hosts our service and provides the map. Our card processor handles payments, and our mail provider delivers emails.',
    },
    choices: {
      heading: 'Your choices',
      body: 'Under Profile you can correct your details, choose your notifications, ask support for a copy of your data, or delete your account. Location, camera and Bluetooth access can be turned off in your phone’s settings.\nWe keep your data until you delete your account. After that we keep only financial records, without your name or contact details. Our card processor keeps its own records, and we can’t take back emails that were already sent.',
    },
  },
  deletion: {
    title: 'Delete your Anyspoke account',
    introduction:
      'In the Anyspoke app, open Profile and choose Delete account. If you no longer have the app, install it on any phone and sign in with your email address. Deletion takes effect at once and can’t be undone.',
    removed: {
      heading: 'What we remove',
      body: 'Your name, email address, phone number, billing details and signatures, your ID verification, the photos we store for you, and where your rides started and ended.\nYour saved payment methods, coupons, alerts, invites, feedback, problem reports, support conversations, shared locations and access to private fleets. A reserved bike is released, you leave any group ride that you joined, and unused wallet credit is lost.',
    },
    kept: {
      heading: 'What we keep',
      body: 'Receipts, payments, refunds, wallet entries and the rides and bookings behind them, because operators need them for tax and accounting. They keep the brand and last four digits of the card that paid, but not your name or contact details.\nOur card processor keeps its own record of your cards and payments. We can’t take back emails that were already sent, such as an invite or a problem report with its photo.',
    },
    requirements: {
      heading: 'Before you can delete',
      body: 'End your ride, cancel any upcoming booking that you organize and pay any unpaid balance. Payments and refunds in progress have to finish first.',
    },
  },
} as const;
