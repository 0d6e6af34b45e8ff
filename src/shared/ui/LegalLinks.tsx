import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from './Button';

export function LegalLinks(): ReactElement {
  const navigation = useNavigation();
  return (
    <View className="flex-row flex-wrap justify-center">
      <Button
        variant="quiet"
        label="Terms"
        onPress={() => navigation.navigate('Legal', { page: 'terms' })}
      />
      <Button
        variant="quiet"
        label="Privacy"
        onPress={() => navigation.navigate('Legal', { page: 'privacy' })}
      />
    </View>
  );
}
