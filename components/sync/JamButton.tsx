import Zap from 'lucide-react-native/icons/zap';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, type ButtonProps} from '../generic/Button';

export function JamButton(props: Pick<ButtonProps, 'onPress'> & Partial<ButtonProps>): ReactNode {
  const {t} = useTranslation();
  return <Button size="large" icon={Zap} label={t('sync.jam')} {...props} />;
}
