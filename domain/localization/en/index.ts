import {account} from './account';
import {billing} from './billing';
import {booking} from './booking';
import {common} from './common';
import {formats} from './formats';
import {history} from './history';
import {legal} from './legal';
import {map} from './map';
import {messages} from './messages';
import {pages} from './pages';
import {refusals} from './refusals';
import {ride} from './ride';
import {support} from './support';
import {validation} from './validation';
import {wallet} from './wallet';

export const en = {
  account,
  billing,
  booking,
  common,
  formats,
  history,
  legal,
  map,
  messages,
  pages,
  refusals,
  ride,
  support,
  validation,
  wallet,
};
