import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import type { ReactTestInstance } from 'react-test-renderer';

function isControl({ type, props }: ReactTestInstance) {
  return (
    typeof type === 'string' &&
    (type === 'TextInput' || props.onClick !== undefined || props.onPress !== undefined)
  );
}

function hasRoleAndName({ type, props }: ReactTestInstance) {
  const role = type === 'TextInput' || props.role || props.accessibilityRole;
  return Boolean(role && (props['aria-label'] || props.accessibilityLabel));
}

/** Describes each visible control that lacks a role or an accessible name. */
export function findUnnamedControls(): string[] {
  return screen.UNSAFE_root.findAll(isControl)
    .filter((control) => !isHiddenFromAccessibility(control) && !hasRoleAndName(control))
    .map(({ type, props }) => `${type} with props ${Object.keys(props).join(', ')}`);
}
