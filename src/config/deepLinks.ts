import {
  CommonActions,
  type NavigationAction,
  StackActions,
} from '@react-navigation/native';
import type {LinkTarget} from '../../domain/links';
import type {RootStackParamList} from '../routes/routeParams';
import {ScreenName} from '../routes/screenName';

export function getLinkAction(target: LinkTarget): NavigationAction {
  switch (target.kind) {
    case 'bike':
      return openScreen(ScreenName.BikeLink, {code: target.id});
    case 'booking':
      return openScreen(ScreenName.BookingDetail, {bookingId: target.id});
    case 'id-check':
      return openScreen(ScreenName.IdVerification, undefined);
    case 'invite':
      return openScreen(ScreenName.Invite, {inviteId: target.id});
    case 'receipt':
      return openScreen(ScreenName.Receipt, {receiptId: target.id});
    case 'report':
      return openScreen(ScreenName.ProblemReport, {reportId: target.id});
    case 'ride':
      return openScreen(ScreenName.ActiveRide, undefined);
    case 'share':
      return openScreen(ScreenName.SharedRide, {shareId: target.id});
    case 'ticket':
      return openScreen(ScreenName.TicketThread, {ticketId: target.id});
    case 'map':
      return openTab({screen: ScreenName.Map});
    case 'promotions':
    case 'wallet':
      return openTab({
        screen: ScreenName.Wallet,
        params: {section: target.kind},
      });
  }
}

function openScreen<Name extends keyof RootStackParamList>(
  name: Name,
  params: RootStackParamList[Name],
) {
  return CommonActions.navigate(name, params, {pop: true});
}

function openTab(params: RootStackParamList[ScreenName.Tabs]) {
  return StackActions.popTo(ScreenName.Tabs, params);
}
