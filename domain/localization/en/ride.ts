export const ride = {
  endReason: {
    // Only an end that the lock acknowledged may say that the bike is locked.
    locked: 'Bike locked. The meter has stopped.',
    cancelled:
      'The lock had already opened, so the ride counts until it closed.',
    stuck_lock:
      'The meter has stopped. We’ll tell the operator about the lock.',
    idle: 'We stopped the meter because the bike hadn’t moved for 30 minutes. If you can, close its lock by hand.',
    inactivity_timeout:
      'We stopped the meter after 24 hours without a pause or an end.',
    pause_timeout: 'Your ride ended because it stayed paused for 24 hours.',
    operator: 'The operator ended your ride. The meter has stopped.',
  },
  ongoingNotification: {
    riding: 'Riding · {{bike}}',
    paused: 'Ride paused · {{bike}}',
    checkingLock: 'Checking the lock · {{bike}}',
    body: '{{minutes}} min · cost as of {{time}}: {{cost}} · {{rate}}',
  },
} as const;
