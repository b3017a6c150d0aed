import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';

import { Icon, Touchable, Typography } from '@/components/ui';
import { FIXED_SHAPE_FONT_SCALE } from '@/constants/theme';
import tw from '@/lib/tw';

import { AppHeader } from './AppHeader';

const TABS = [
  { name: 'Scenarios', icon: 'chatbubbles' },
  { name: 'Progress', icon: 'stats-chart' },
  { name: 'History', icon: 'time' },
] as const;

export function TopTabBar({ state, navigation }: BottomTabBarProps) {
  return (
    <View style={tw`border-b border-border`}>
      <AppHeader />
      <View role="tablist" style={tw`flex-row px-5`}>
        {TABS.map(({ name, icon }) => {
          const isSelected = state.routeNames[state.index] === name;
          const color = isSelected ? 'primary' : 'secondary';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={name}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={tw.style(
                'h-12 shrink grow flex-row items-center justify-center gap-1.5 border-b-2',
                isSelected ? 'border-primary' : 'border-transparent',
              )}
            >
              <Icon name={isSelected ? icon : `${icon}-outline`} size={17} color={color} />
              <Typography
                variant="label"
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}
                style={tw`shrink`}
              >
                {name}
              </Typography>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
