import {useState} from 'react';
import {Pressable, Text, TextInput, View} from 'react-native';
import type {CardEntryPageProps} from '../../../src/services/payments';

/** Submits the card processor's card form or 3-D Secure form without a web view. */
export function FakeCardEntryPage({
  url,
  onReturn,
  onLoadError,
}: CardEntryPageProps) {
  const [cardNumber, setCardNumber] = useState('');

  async function submitForm(fieldName: string, value: string) {
    const response = await fetch(url, {
      method: 'POST',
      headers: {'Content-Type': 'application/x-www-form-urlencoded'},
      body: `${fieldName}=${encodeURIComponent(value)}`,
      redirect: 'manual',
    }).catch(() => null);
    const redirectUrl = response?.headers.get('Location');
    if (redirectUrl) {
      onReturn(redirectUrl);
    } else {
      onLoadError();
    }
  }

  if (url.includes('/authentication/')) {
    return (
      <Pressable
        accessibilityRole="button"
        onPress={() => submitForm('answer', 'confirm')}>
        <Text>Confirm payment</Text>
      </Pressable>
    );
  }
  return (
    <View>
      <TextInput
        accessibilityLabel="Card number"
        value={cardNumber}
        onChangeText={setCardNumber}
      />
      <Pressable
        accessibilityRole="button"
        onPress={() => submitForm('cardNumber', cardNumber)}>
        <Text>Save card</Text>
      </Pressable>
    </View>
  );
}
