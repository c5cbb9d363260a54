import type {Ticket} from '../../../domain/schemas/support';
import {Badge, type BadgeProps} from '../../components/Badge';

const STATE_BADGES: Record<Ticket['state'], BadgeProps> = {
  open: {label: 'Open', tone: 'warning'},
  answered: {label: 'Answered', tone: 'success'},
  closed: {label: 'Closed', tone: 'neutral'},
};

interface TicketStateBadgeProps {
  state: Ticket['state'];
}

export function TicketStateBadge({state}: TicketStateBadgeProps) {
  return <Badge {...STATE_BADGES[state]} />;
}
