/** Plain text that the app and the public web pages both show. */
export interface LegalDocument {
  title: string;
  introduction: string;
  sections: LegalSection[];
}

export interface LegalSection {
  heading: string;
  paragraphs: string[];
}

/** A change of meaning needs a new `CURRENT_AGREEMENT_VERSION`. */
export const AGREEMENT: LegalDocument = {
  title: 'Terms and rental agreement',
  introduction:
    'Anyspoke lets you rent bikes from independent operators with one account. These terms are between you and Anyspoke. Each rental is between you and the operator named on the bike, on these same terms.',
  sections: [
    {
      heading: '1. Your account',
      paragraphs: [
        'You must be at least 18 and able to ride safely. Keep your details accurate and your sign-in codes to yourself. Only you may ride a bike that you unlock, and you can have one ride open at a time.',
        'Some fleets are private, and some ask you to verify your ID or to photograph the bike before and after a ride.',
      ],
    },
    {
      heading: '2. What a ride costs',
      paragraphs: [
        'You pay the prices shown before you start: an unlock fee, plus a rate for each started minute from when the lock opens until it closes. Where the operator has a daily cap, you pay no more than that for each 24 hours. The operator’s tax is added.',
        'Paused time is free, and the bike stays yours. A ride that stays paused for 24 hours is ended after a warning. If the lock doesn’t open, you pay nothing.',
      ],
    },
    {
      heading: '3. Returning the bike',
      paragraphs: [
        'End your ride in a parking area shown on the map. Elsewhere inside the fleet’s boundary the operator may charge an out-of-area fee, on top of any daily cap. You see that fee and confirm it first. A ride can’t end outside the boundary.',
        'If the lock won’t close, report it from the ride screen. The meter stops, and the operator may review the ride before you are charged.',
      ],
    },
    {
      heading: '4. Bookings',
      paragraphs: [
        'A booking covers all rides inside its time window. You pay when you book or at the first unlock, as you choose. A pay-at-unlock booking that nobody uses costs nothing.',
        'Cancel before the window starts for a full refund to the way you paid. You also get a full refund after that if no ride has begun and no bike is available or an unlock has failed.',
        'Time after the window ends costs the per-minute rate, up to any daily cap. If you organize a group, you pay for everyone’s bikes, late time and out-of-area fees. Each rider needs their own account.',
      ],
    },
    {
      heading: '5. Paying',
      paragraphs: [
        'Eligible coupons apply first, then your wallet balance. You allow us to charge the rest to your saved payment method on the operator’s behalf. Every charge has an itemized receipt.',
        'If a payment is declined, you still owe it and can’t start another ride until it is paid. Coupons and wallet credit can’t be transferred or exchanged for cash. If a charge looks wrong, open its receipt and ask for help.',
      ],
    },
    {
      heading: '6. Riding and care of the bike',
      paragraphs: [
        'Check the brakes, tires and lights before you set off, and report a faulty bike instead of riding it. Follow traffic laws, wear a helmet where the law requires one, and never ride under the influence of alcohol or drugs. Carry passengers or loads only on a bike built for them.',
        'The bike is in your care until the ride ends. Tell us as soon as you can about a crash, theft or damage. The operator may claim from you for fines, and for loss or damage that you cause deliberately or carelessly, but not for normal wear. Such claims are never charged automatically.',
      ],
    },
    {
      heading: '7. Risk and responsibility',
      paragraphs: [
        'Cycling carries a risk of injury, and a rental includes no insurance from Anyspoke. Operators are responsible for maintaining their bikes. We can’t promise that a bike is always available. Nothing here limits your rights as a consumer, or any liability that the law doesn’t allow to be limited.',
      ],
    },
    {
      heading: '8. Changes and closing your account',
      paragraphs: [
        'When these terms change, we ask you to sign again before your next ride. You can delete your account under Profile once no ride, booking or payment is open. We may close an account that seriously or repeatedly breaks these terms.',
      ],
    },
  ],
};
