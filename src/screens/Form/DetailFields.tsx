import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button/Button';
import { common } from '../../components/common.styles';
import { Field } from '../../components/Field/Field';
import { Block, Group } from '../../components/Group/Group';
import { Label } from '../../components/Label/Label';
import { LIMITS } from '../../constants/limits';
import type { Detail } from '../../types/session';
import type { DetailErrors } from '../../utils/sessionForm';

interface Props {
  details: Detail[];
  errors: DetailErrors[];
  onChange(details: Detail[]): void;
}

export function DetailFields({
  details,
  errors,
  onChange,
}: Props): ReactElement {
  const full = details.length >= LIMITS.details;
  const edit = (index: number, change: Partial<Detail>): void =>
    onChange(
      details.map((each, at) => (at === index ? { ...each, ...change } : each)),
    );
  return (
    <Group heading="Details">
      {details.map((detail, index) => (
        <Block key={index}>
          <View style={common.wrap}>
            <Field
              beside
              name="Detail label"
              value={detail.label}
              error={errors[index]?.label}
              onChangeText={label => edit(index, { label })}
            />
            <Field
              beside
              name="Detail value"
              value={detail.value}
              error={errors[index]?.value}
              onChangeText={value => edit(index, { value })}
            />
          </View>
          <Button
            name="Remove detail"
            context={detail.label}
            look="danger"
            onPress={() => onChange(details.filter((_, at) => at !== index))}
          />
        </Block>
      ))}
      <Block>
        <Button
          name="Add detail"
          repeatable
          disabled={full}
          onPress={() => onChange([...details, { label: '', value: '' }])}
        />
        {full && (
          <Label kind="soft">{`A session can have at most ${LIMITS.details} details.`}</Label>
        )}
      </Block>
    </Group>
  );
}
