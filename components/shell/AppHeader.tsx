import { View } from 'react-native';

import { Icon, IconButton, Typography, Wordmark } from '@/components/ui';
import { FIXED_SHAPE_FONT_SCALE } from '@/constants/theme';
import { useStreakDayCount } from '@/hooks/useScreenQueries';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import tw from '@/lib/tw';

export function AppHeader() {
  const navigation = useStackNavigation();
  const streakDayCount = useStreakDayCount();

  return (
    <View style={tw`flex-row items-center justify-between px-5 py-1`}>
      <Wordmark />
      <View style={tw`flex-row items-center gap-2.5`}>
        {streakDayCount > 0 && (
          <View
            accessible
            role="img"
            aria-label={`${streakDayCount}-day streak`}
            style={tw`h-[34px] flex-row items-center gap-1 rounded-full bg-streak/14 px-3`}
          >
            <Icon name="flame" size={16} color="streak" />
            <Typography
              variant="label"
              color="streak"
              maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}
            >
              {streakDayCount}
            </Typography>
          </View>
        )}
        <IconButton
          aria-label="Settings"
          icon="settings-outline"
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
    </View>
  );
}
