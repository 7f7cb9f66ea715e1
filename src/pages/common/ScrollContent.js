import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../globalStyles';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { LoadState } from './LoadState';

/** A page's scrolling column of cards. */
export const ScrollContent = ({ contentContainerStyle, ...props }) => (
  <ScrollView
    tabIndex={0}
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={[styles.content, contentContainerStyle]}
    {...props}
  />
);

/** A detail page's content: `children(data)` once `resource` has loaded, with pull to refresh. */
export const ResourceContent = ({ resource, skeleton = 'detail', children, ...props }) => (
  <ScrollContent refreshControl={useRefreshControl()} {...props}>
    {resource.data === undefined ? (
      <LoadState resource={resource} skeleton={skeleton} />
    ) : (
      children(resource.data)
    )}
  </ScrollContent>
);

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.gutter, paddingTop: spacing.sm },
});
