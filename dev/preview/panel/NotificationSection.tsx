import {formatAppUrl} from '../../../domain/links';
import {MINUTE_MS} from '../../../domain/time';
import type {FakeDevice} from '../../fakes/fakeDevice';

interface NotificationSectionProps {
  device: FakeDevice;
}

export function NotificationSection({device}: NotificationSectionProps) {
  const ride = device.rideNotification.getContent();
  const reminders = device.reminders.getReminders();
  const dialedNumber = device.dialer.getDialedNumbers().at(-1);
  return (
    <section>
      <h2>Notifications</h2>
      {!ride && reminders.length === 0 && (
        <p>No ride notification and no reminders.</p>
      )}
      {dialedNumber && <p>Last call: {dialedNumber}</p>}
      {ride && (
        <button
          className="notification"
          onClick={() => device.links.openUrl(formatAppUrl({kind: 'ride'}))}>
          {ride.isPaused ? 'Paused' : 'Riding'} · {ride.bikeLabel}
          <small>
            {Math.floor(ride.riddenMs / MINUTE_MS)} min · {ride.formattedCost} ·{' '}
            {ride.rateLabel}
          </small>
        </button>
      )}
      {reminders.map(({title, body, target, triggerAt}, index) => (
        <button
          key={index}
          className="notification"
          onClick={() => device.links.openUrl(formatAppUrl(target))}>
          {title}
          <small>
            {new Date(triggerAt).toLocaleString()} · {body}
          </small>
        </button>
      ))}
    </section>
  );
}
