import type { ReactNode } from 'react';
import { Icon } from './Icon';
import { Column, Row } from './layout';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** The label is then only spoken. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
}

/** A control with its label above it, and its error or else its hint below. */
export function Field(props: FieldProps & { aside?: ReactNode; children: ReactNode }) {
  const { label, hideLabel, hint, error, aside, children } = props;
  return (
    <Column gap="sm">
      {!hideLabel && (
        <Row justify="space-between">
          <Text variant="label">{label}</Text>
          {aside}
        </Row>
      )}
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <Text variant="small" color="muted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

export function FieldError({ message }: { message: string }) {
  return (
    <Row accessible role="alert" aria-live="polite">
      <Icon name="alert" size={16} color="danger" />
      <Text variant="small" color="danger">
        {message}
      </Text>
    </Row>
  );
}
