import {useState} from 'react';
import {Pressable, Text, TextInput, View} from 'react-native';
import type {CardEntryPageProps} from '../../../src/services/payments';

/** Submits the card processor's form without a web view. */
export function FakeCardEntryPage({
  url,
  onReturn,
  onLoadError,
}: CardEntryPageProps) {
  const [cardNumber, setCardNumber] = useState('');

  async function submitForm() {
    const response = await fetch(url, {
      method: 'POST',
      headers: {'Content-Type': 'application/x-www-form-urlencoded'},
      body: `cardNumber=${encodeURIComponent(cardNumber)}`,
      redirect: 'manual',
    }).catch(() => null);
    const redirectUrl = response?.headers.get('Location');
    if (redirectUrl) {
      onReturn(redirectUrl);
    } else {
      onLoadError();
    }
  }

  return (
    <View>
      <TextInput
        accessibilityLabel="Card number"
        value={cardNumber}
        onChangeText={setCardNumber}
      />
      <Pressable accessibilityRole="button" onPress={submitForm}>
        <Text>Save card</Text>
      </Pressable>
    </View>
  );
}
