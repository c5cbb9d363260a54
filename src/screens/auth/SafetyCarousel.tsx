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
import {spacing} from '../../constants/theme';
import {SAFETY_CARDS} from './safetyCards';

interface SafetyCarouselProps {
  cardIndex: number;
  /** Called when a swipe has ended. */
  onChange(cardIndex: number): void;
}

/** Spans the window's width inside a padded screen. */
export function SafetyCarousel({cardIndex, onChange}: SafetyCarouselProps) {
  const {width} = useWindowDimensions();
  const illustrationWidth = useIllustrationWidth();
  const scrollRef = useRef<ScrollView>(null);

  useAnnouncement(SAFETY_CARDS[cardIndex]?.title);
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
        {SAFETY_CARDS.map(({illustration, title, message}, index) => (
          <View key={title} aria-hidden={index !== cardIndex} style={{width}}>
            <CenteredMessage
              artwork={
                <Illustration name={illustration} width={illustrationWidth} />
              }
              title={title}
              titleVariant="title"
              message={message}
            />
          </View>
        ))}
      </ScrollView>
      <PageDots count={SAFETY_CARDS.length} activeIndex={cardIndex} />
    </View>
  );
}

/** `action` advances the carousel, and is `finalAction` on the last card. */
export function useSafetyCarousel(finalAction: ButtonAction) {
  const [cardIndex, setCardIndex] = useState(0);
  const action: ButtonAction =
    cardIndex < SAFETY_CARDS.length - 1
      ? {label: 'Next', onPress: () => setCardIndex(cardIndex + 1)}
      : finalAction;
  return {cardIndex, setCardIndex, action};
}

const styles = StyleSheet.create({
  cards: {alignItems: 'center'},
  carousel: {flexGrow: 1, marginHorizontal: -spacing.gutter},
});
