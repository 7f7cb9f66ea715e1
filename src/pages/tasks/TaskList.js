import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../globalStyles';
import { useToday } from '../../hooks/useFormat';
import { Card } from '../../widgets/Card';
import { SectionHeader } from '../../widgets/SectionHeader';
import { PagedList } from '../common/PagedList';
import { getDueSection } from './dueDates';
import { TaskRow } from './TaskRow';

/** A `listTasks` result as cards, under a heading for each range of due dates. */
export const TaskList = ({ list, hasStore, ...props }) => {
  const { t } = useTranslation();
  const today = useToday();

  const renderTask = (task, index) => {
    const section = getDueSection(task, today);
    const isFirstInSection = index === 0 || getDueSection(list.items[index - 1], today) !== section;
    return (
      <>
        {isFirstInSection && (
          <View style={styles.heading}>
            <SectionHeader title={t(`tasks.sections.${section}`)} />
          </View>
        )}
        <Card isFlush>
          <TaskRow listItem={task} hasStore={hasStore} />
        </Card>
      </>
    );
  };

  return <PagedList list={list} layout="cards" renderItem={renderTask} {...props} />;
};

const styles = StyleSheet.create({
  heading: { marginBottom: spacing.sm },
});
