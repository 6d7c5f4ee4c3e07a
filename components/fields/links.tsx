// Link, phone and email: typed with their own keypad, and opened in their own app.
import type { ReactNode } from 'react';
import type { KeyboardTypeOptions } from 'react-native';

import { rulesOf } from '@/catalog/fields';
import { dialled } from '@/catalog/fields/phone';
import { RADIUS, SPACE } from '@/constants/theme';
import { openLink } from '@/device/sharing/links';

import { runOrTell } from '../overlay';
import { Icon, Text, Touchable } from '../themed';
import { TypedInput } from './text';
import type { DisplayProps, InputProps, Views } from './types';

function linkViews(
  keyboardType: KeyboardTypeOptions,
  placeholder: string,
  toUrl: (value: string) => string,
): Views<string, string> {
  function LinkInput(props: InputProps<'url'>): ReactNode {
    return (
      <TypedInput
        {...props}
        box={{ keyboardType, placeholder, autoCapitalize: 'none', autoCorrect: false }}
      />
    );
  }

  function LinkDisplay({ field, value }: DisplayProps<'url'>): ReactNode {
    return (
      <Touchable
        role="link"
        aria-label={value}
        row
        gap={SPACE.tight}
        borderRadius={RADIUS.control}
        onPress={() => runOrTell(`Could not open ${field.name}`, () => openLink(toUrl(value)))}
      >
        <Icon name={rulesOf(field).icon} size={18} color="link" />
        <Text color="link" flex={1} numberOfLines={3}>
          {value}
        </Text>
      </Touchable>
    );
  }

  return { Input: LinkInput, Display: LinkDisplay, hasControls: true };
}

export const url = linkViews('url', 'example.com', (value) =>
  value.replace(/^https?/i, (scheme) => scheme.toLowerCase()),
);
export const phone = linkViews('phone-pad', '', (value) => `tel:${dialled(value)}`);
export const email = linkViews(
  'email-address',
  'user@example.com',
  (value) => `mailto:${value.split('@').map(encodeURIComponent).join('@')}`,
);
