import Cable from 'lucide-react-native/icons/cable';
import Flag from 'lucide-react-native/icons/flag';
import Mic from 'lucide-react-native/icons/mic';
import Share from 'lucide-react-native/icons/share';
import Zap from 'lucide-react-native/icons/zap';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText, Hint} from '../generic/AppText';
import {ListRow} from '../generic/ListRow';

const FEATURES = [
  {name: 'ltc', icon: Cable},
  {name: 'sync', icon: Zap},
  {name: 'voice', icon: Mic},
  {name: 'markers', icon: Flag},
  {name: 'exports', icon: Share},
] as const;

export function ProFeatureList(): ReactNode {
  const {t} = useTranslation();
  return (
    <View>
      {FEATURES.map(({name, icon}) => (
        <ListRow key={name} tile={icon}>
          <AppText variant="label">{t(`billing.features.${name}.title`)}</AppText>
          <Hint>{t(`billing.features.${name}.detail`)}</Hint>
        </ListRow>
      ))}
    </View>
  );
}
