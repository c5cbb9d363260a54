import type {Catalogue} from '../catalogue';

export const refusals: Catalogue['refusals'] = {
  no_connection:
    'Du bist offline. Prüfe deine Verbindung und versuche es erneut.',
  no_reply: 'Anyspoke ist nicht erreichbar. Versuche es erneut.',
  not_sent:
    'Du bist offline, daher wurde nichts gesendet. Verbinde dich und versuche es erneut.',
  outcome_unknown:
    'Noch keine Antwort, vielleicht hat es trotzdem geklappt. Du kannst es bedenkenlos erneut versuchen.',
  unexpected: 'Etwas ist schiefgelaufen. Versuche es erneut.',
  unauthenticated:
    'Wir konnten nicht bestätigen, dass du es bist. Versuche es erneut.',
  invalid_input: 'Eine Eingabe ist ungültig. Prüfe sie und versuche es erneut.',
  rate_limited: 'Zu viele Versuche. Versuche es in {{delay}} erneut.',
  server_busy:
    'Anyspoke ist gerade stark ausgelastet. Versuche es gleich noch einmal.',
  account_not_found: 'Dieses Konto gibt es nicht mehr.',
  fleet_not_found: 'Diese Flotte ist für dich nicht verfügbar.',
  fleet_unavailable:
    'Diese Flotte ist erst wieder verfügbar, wenn der Anbieter ihre Daten korrigiert. Probiere eine andere.',
  pricing_unavailable:
    'Dieser Radtyp ist erst wieder verfügbar, wenn der Anbieter den Preis korrigiert. Probiere ein anderes Rad.',
  agreement_outdated:
    'Es gibt einen neueren Vertrag. Aktualisiere die App, um ihn zu lesen und zu unterschreiben.',
  id_check_pending: 'Wir prüfen deinen Ausweis bereits.',
  id_already_verified: 'Dein Ausweis ist bereits bestätigt.',
  deletion_booking_open:
    'Du hast eine bevorstehende Buchung. Storniere sie unter „Fahrten“ oder warte, bis sie endet.',
  deletion_balance_unpaid:
    'Du hast einen offenen Betrag. Bezahle ihn zuerst unter „Guthaben“.',
  deletion_payment_pending:
    'Eine Zahlung oder Erstattung läuft noch. Versuche es danach erneut.',
  code_not_sent:
    'Wir konnten die E-Mail nicht senden. Prüfe die Adresse und versuche es in 30 Sekunden erneut.',
  code_incorrect_one: 'Der Code stimmt nicht. Noch {{count}} Versuch.',
  code_incorrect_other: 'Der Code stimmt nicht. Noch {{count}} Versuche.',
  code_expired: 'Der Code ist abgelaufen. Fordere einen neuen an.',
  code_used: 'Der Code wurde schon verwendet. Fordere einen neuen an.',
  code_void: 'Zu viele Fehlversuche. Fordere einen neuen Code an.',
  email_unchanged: 'Das ist bereits deine E-Mail-Adresse.',
  email_in_use:
    'Ein anderes Anyspoke-Konto nutzt diese Adresse. Wähle eine andere.',
  bike_needed_for_booking:
    'Die letzten Räder dieses Typs werden für eine Buchung freigehalten. Probiere einen anderen Typ oder eine andere Flotte.',
  booking_bike_mismatch:
    'Deine Buchung gilt für eine andere Flotte oder einen anderen Radtyp.',
  booking_bikes_in_use: 'Alle Räder dieser Buchung sind gerade unterwegs.',
  booking_cancelled: 'Diese Buchung wurde storniert.',
  booking_capacity_exceeded_zero:
    'Zu dieser Zeit ist kein Rad dieses Typs mehr frei. Probiere eine andere Zeit oder einen anderen Typ.',
  booking_capacity_exceeded_one:
    'Zu dieser Zeit ist nur noch {{count}} Rad frei. Buche weniger oder probiere eine andere Zeit.',
  booking_capacity_exceeded_other:
    'Zu dieser Zeit sind nur noch {{count}} Räder frei. Buche weniger oder probiere eine andere Zeit.',
  booking_day_count_invalid:
    'Eine mehrtägige Buchung dauert 2 bis {{limit}} Tage.',
  booking_ended: 'Diese Buchung ist beendet.',
  booking_in_past: 'Diese Zeit ist schon vorbei. Wähle eine spätere.',
  booking_not_cancellable:
    'Diese Buchung hat begonnen. Stornieren geht nur, wenn niemand gefahren ist und kein Rad verfügbar ist oder sich eines nicht entsperren ließ.',
  booking_not_found: 'Diese Buchung ist für dich nicht verfügbar.',
  booking_not_started: 'Deine Buchung hat noch nicht begonnen.',
  booking_outside_hours:
    'Die Flotte ist dann geschlossen. Wähle eine andere Zeit.',
  booking_payment_pending:
    'Die Zahlung für diese Buchung wird noch bestätigt. Versuche es in einer Minute erneut.',
  booking_time_skipped:
    'Wegen der Zeitumstellung gibt es diese Uhrzeit in der Nacht nicht. Wähle eine andere.',
  booking_too_far_ahead: 'Du kannst bis zu {{limit}} Tage im Voraus buchen.',
  booking_total_changed:
    'Der Gesamtbetrag hat sich geändert, daher wurde nichts gebucht oder berechnet. Prüfe ihn und bestätige erneut.',
  booking_type_not_offered:
    'Dieser Radtyp ist bei dieser Flotte nicht buchbar.',
  invite_for_other_account:
    'Diese Einladung ging an eine andere E-Mail-Adresse.',
  invite_limit_reached:
    'Alle Räder dieser Buchung sind vergeben. Eines davon fährt die buchende Person.',
  invite_not_found:
    'Diese Einladung wurde zurückgezogen oder der Link ist unvollständig.',
  invitee_is_organizer: 'Ein Rad ist schon für dich. Lade die anderen ein.',
  invitee_without_access:
    '{{email}} hat keinen Zugang zu dieser privaten Flotte.',
  invitee_without_access_unnamed:
    'Diese Person hat keinen Zugang zu dieser privaten Flotte.',
  no_show_limit_reached:
    'Zwei deiner Buchungen blieben in den letzten 30 Tagen ungenutzt, daher musst du diese sofort bezahlen. Wähle „Jetzt bezahlen“.',
  organizer_payment_failed:
    'Die Karte der buchenden Person konnte nicht belastet werden. {{declineReason}} Wir haben um eine andere gebeten.',
  organizer_payment_failed_unexplained:
    'Die Karte der buchenden Person konnte nicht belastet werden. Wir haben um eine andere gebeten.',
  pending_booking_limit_reached:
    'Die Zahlungen für deine letzten Buchungen werden noch bestätigt. Versuche es in ein paar Minuten erneut.',
  unpaid_booking_limit_reached:
    'Du hast schon {{limit}} unbezahlte Buchungen. Bezahle diese jetzt oder storniere eine der anderen.',
  payment_method_required: 'Füge zuerst eine Zahlungsmethode hinzu.',
  balance_outstanding: 'Bezahle zuerst deinen offenen Betrag unter „Guthaben“.',
  card_declined: 'Die Karte wurde abgelehnt. {{declineReason}}',
  card_declined_unexplained: 'Die Karte wurde abgelehnt. Probiere eine andere.',
  authentication_required:
    'Deine Bank verlangt eine Bestätigung dieser Zahlung. Versuche es erneut.',
  processor_timeout:
    'Der Zahlungsdienstleister hat nicht geantwortet. Versuche es erneut.',
  card_token_invalid:
    'Wir konnten die Karte nicht speichern. Gib sie erneut ein.',
  payment_method_not_found: 'Diese Zahlungsmethode ist nicht mehr gespeichert.',
  payment_method_limit_reached:
    'Du kannst bis zu {{limit}} Zahlungsmethoden speichern. Entferne zuerst eine.',
  payment_method_needed_by_booking:
    'Deine Buchung braucht eine Zahlungsmethode. Füge zuerst eine andere hinzu oder entferne diese nach der Buchung.',
  coupon_not_found:
    'Diesen Code kennen wir nicht. Prüfe ihn und versuche es erneut.',
  coupon_expired: 'Dieser Code ist abgelaufen.',
  coupon_already_saved: 'Du hast diesen Code schon gespeichert.',
  coupon_already_used: 'Du hast diesen Code schon eingelöst.',
  coupon_limit_reached:
    'Du kannst bis zu {{limit}} Codes speichern. Löse zuerst einen ein.',
  receipt_not_found: 'Wir konnten diesen Beleg nicht finden.',
  statement_empty: 'In diesem Monat hast du keine Belege.',
  agreement_required: 'Unterschreibe den Mietvertrag, um loszufahren.',
  id_required: 'Für diese Flotte brauchst du einen geprüften Ausweis.',
  fleet_closed: 'Diese Flotte ist gerade geschlossen.',
  bike_unavailable: 'Rad nicht verfügbar.',
  bike_code_unknown:
    'Kein Rad hat diesen Code. Prüfe ihn und versuche es erneut.',
  start_photo_required: 'Fotografiere das Rad, bevor du startest.',
  ride_in_progress: 'Beende zuerst deine laufende Fahrt.',
  ride_unsettled:
    'Eine deiner Fahrten ist noch nicht abgerechnet. Versuche es erneut, sobald der Beleg da ist.',
  ride_not_found: 'Wir konnten diese Fahrt nicht finden.',
  ride_event_invalid:
    'Wir konnten diesen Schritt nicht prüfen. Deine Fahrt wird nach dem Protokoll des Schlosses abgerechnet.',
  fault_waiver_unavailable:
    'Es ist zu spät, um diese Fahrt kostenlos zu beenden.',
  outside_boundary:
    'Du bist außerhalb des Geschäftsgebiets. Fahre zurück, um deine Fahrt zu beenden.',
  no_parking_zone:
    'Das Rad steht in einer Parkverbotszone. Bring es an einen erlaubten Ort, um deine Fahrt zu beenden.',
  out_of_area_fee_unconfirmed:
    'Du bist in keiner Parkzone. Fahre zu einer oder akzeptiere die Gebühr.',
  reservation_not_offered: 'Dieses Rad lässt sich nicht reservieren.',
  reservation_exists: 'Storniere zuerst deine andere Reservierung.',
  reservation_not_found: 'Diese Reservierung ist schon beendet.',
  share_not_found: 'Du teilst deinen Standort nicht mehr mit dieser Person.',
  share_ride_not_underway:
    'Du kannst deinen Standort nur während einer Fahrt teilen.',
  share_viewer_not_found:
    'Niemand nutzt Anyspoke mit dieser Adresse. Prüfe sie oder bitte die Person, sich zuerst zu registrieren.',
  share_viewer_is_rider:
    'Das ist deine eigene Adresse. Gib die der anderen Person ein.',
  share_viewer_limit_reached:
    'Du kannst mit bis zu {{limit}} Personen teilen. Beende zuerst eine Freigabe.',
  bluetooth_unauthorized:
    'Anyspoke braucht Bluetooth, um das Schloss ohne Empfang zu erreichen. Erlaube es in den Einstellungen.',
  bluetooth_powered_off:
    'Bluetooth ist aus. Schalte es ein und versuche es erneut.',
  bluetooth_location_off:
    'Dieses Handy findet das Schloss nur mit aktiviertem Standort. Schalte ihn ein und versuche es erneut.',
  bluetooth_lock_not_found:
    'Wir konnten das Schloss nicht finden. Stell dich neben das Rad und versuche es erneut.',
  bluetooth_no_reply:
    'Das Schloss hat nicht geantwortet. Bleib neben dem Rad und versuche es erneut.',
  lock_unreachable: 'Wir konnten das Schloss nicht über das Netz erreichen.',
  lock_tokens_missing:
    'Dieses Handy muss einmal online sein, bevor es für diese Fahrt Bluetooth nutzen kann.',
  lock_did_not_open:
    'Das Schloss ging nicht auf. Bewege das Rad ein wenig und versuche es erneut.',
  lock_did_not_close:
    'Das Schloss ging nicht zu. Prüfe, ob etwas es blockiert, und versuche es erneut.',
  lock_in_motion:
    'Das Rad bewegt sich, daher bleibt das Schloss offen und deine Fahrt läuft weiter. Halte an und versuche es erneut.',
  lock_closes_by_hand: 'Drücke das Schloss zu, bis es einrastet.',
  lock_refused: 'Das Schloss hat den Befehl abgelehnt. Versuche es erneut.',
  bike_not_found: 'Dieses Rad gehört nicht mehr zur Flotte.',
  ticket_not_found: 'Wir konnten diese Anfrage nicht finden.',
  ride_not_ended: 'Du kannst diese Fahrt bewerten, sobald sie beendet ist.',
  photo_too_large: 'Das Foto ist zu groß zum Senden. Nimm es neu auf.',
  photo_invalid: 'Wir konnten das Foto nicht lesen. Nimm es neu auf.',
  photo_not_found: 'Dein Foto ist nicht angekommen. Nimm es neu auf.',
};
