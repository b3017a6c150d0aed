import { View } from 'react-native';

import { Card, IconButton, SectionTitle, Typography } from '@/components/ui';
import { findWordClip } from '@/domain/catalog/clips';
import type { RecentWeakWord } from '@/domain/progress/progress.types';
import { useClipPlayer } from '@/hooks/useClipPlayer';
import tw from '@/lib/tw';

function describeMistake({ status, heard }: RecentWeakWord): string {
  if (status === 'weak') return 'unclear';
  return heard ? `heard “${heard}”` : 'not heard';
}

interface WeakWordListProps {
  words: RecentWeakWord[];
  onPractise?: (word: RecentWeakWord) => void;
}

export function WeakWordList({ words, onPractise }: WeakWordListProps) {
  const { activeClipId, toggleClip } = useClipPlayer();

  return (
    <View>
      <SectionTitle title="Words to work on" />
      <Card style={tw`py-0 pr-3`}>
        {words.map((word, index) => {
          const clip = findWordClip(word.scenarioId, word.text);
          const isPlaying = clip?.id === activeClipId;
          return (
            <View
              key={word.wordKey}
              style={tw.style(
                'flex-row items-center gap-1 py-1',
                index > 0 && 'border-t border-border',
              )}
            >
              <View style={tw`flex-1 flex-row flex-wrap items-center gap-x-2.5`}>
                <Typography variant="subheading" color={word.status} isFrench>
                  {word.text}
                </Typography>
                <Typography variant="caption" color="secondary">
                  {describeMistake(word)}
                </Typography>
              </View>
              {onPractise && (
                <IconButton
                  aria-label={`Practise ${word.text}`}
                  icon="mic"
                  diameter={32}
                  onPress={() => onPractise(word)}
                />
              )}
              {clip && (
                <IconButton
                  aria-label={`Play ${word.text}`}
                  icon={isPlaying ? 'volume-high' : 'play'}
                  variant={isPlaying ? 'primary' : 'solid'}
                  diameter={32}
                  onPress={() => toggleClip(clip)}
                />
              )}
            </View>
          );
        })}
      </Card>
    </View>
  );
}
