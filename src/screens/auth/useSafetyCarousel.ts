import {useState} from 'react';
import type {ButtonAction} from '../../components/controls/Button';
import {SAFETY_CARDS} from './safetyCards';

/** `action` advances the carousel, and is `finalAction` on the last card. */
export function useSafetyCarousel(finalAction: ButtonAction) {
  const [cardIndex, setCardIndex] = useState(0);
  const action: ButtonAction =
    cardIndex < SAFETY_CARDS.length - 1
      ? {label: 'Next', onPress: () => setCardIndex(cardIndex + 1)}
      : finalAction;
  return {cardIndex, setCardIndex, action};
}
