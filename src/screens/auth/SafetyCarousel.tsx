import {useEffect, useRef, useState} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import type {ButtonAction} from '../../components/controls/Button';
import {CenteredMessage} from '../../components/feedback/CenteredMessage';
import {PageDots} from '../../components/feedback/PageDots';
import {useAnnouncement} from '../../components/feedback/useAnnouncement';
import {
  Illustration,
  useIllustrationWidth,
} from '../../components/illustrations/Illustration';
import {useLocale} from '../../components/useLocale';
import {spacing} from '../../constants/theme';

/** Each is the name of an illustration and of a group of texts. */
const CARD_NAMES = ['helmet', 'brakes', 'trafficRules', 'parking'] as const;

interface SafetyCarouselProps {
  cardIndex: number;
  /** Called when a swipe has ended. */
  onChange(cardIndex: number): void;
}

/** Spans the window's width inside a padded screen. */
export function SafetyCarousel({cardIndex, onChange}: SafetyCarouselProps) {
  const {t} = useLocale();
  const {width} = useWindowDimensions();
  const illustrationWidth = useIllustrationWidth();
  const scrollRef = useRef<ScrollView>(null);
  const cards = CARD_NAMES.map(name => ({
    name,
    title: t(`account.safety.card.${name}.title`),
    message: t(`account.safety.card.${name}.message`),
  }));

  useAnnouncement(cards[cardIndex]?.title);
  useEffect(() => {
    scrollRef.current?.scrollTo({x: cardIndex * width});
  }, [cardIndex, width]);

  return (
    <View style={styles.carousel}>
      <ScrollView
        ref={scrollRef}
        horizontal
        pagingEnabled
        contentContainerStyle={styles.cards}
        showsHorizontalScrollIndicator={false}
        onMomentumScrollEnd={({nativeEvent}) =>
          onChange(Math.round(nativeEvent.contentOffset.x / width))
        }>
        {cards.map(({name, title, message}, index) => (
          <View key={name} aria-hidden={index !== cardIndex} style={{width}}>
            <CenteredMessage
              artwork={<Illustration name={name} width={illustrationWidth} />}
              title={title}
              titleVariant="title"
              message={message}
            />
          </View>
        ))}
      </ScrollView>
      <PageDots count={CARD_NAMES.length} activeIndex={cardIndex} />
    </View>
  );
}

/** `action` advances the carousel, and is `finalAction` on the last card. */
export function useSafetyCarousel(finalAction: ButtonAction) {
  const {t} = useLocale();
  const [cardIndex, setCardIndex] = useState(0);
  const action: ButtonAction =
    cardIndex < CARD_NAMES.length - 1
      ? {
          label: t('account.safety.next'),
          onPress: () => setCardIndex(cardIndex + 1),
        }
      : finalAction;
  return {cardIndex, setCardIndex, action};
}

const styles = StyleSheet.create({
  cards: {alignItems: 'center'},
  carousel: {flexGrow: 1, marginHorizontal: -spacing.gutter},
});
