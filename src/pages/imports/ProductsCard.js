import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { filterBySearch } from '../../utilities/textSearch';
import { ListRow } from '../../widgets/ListRow';
import { OptionSheet } from '../../widgets/OptionSheet';
import { DecisionCard } from './QuestionCard';

const NAMED_PRODUCT_COUNT = 3;

/** Which of the file's `products` belong to the plan. `onChange` receives upload options. */
export const ProductsCard = ({ products, planProduct, onChange }) => {
  const { t } = useTranslation();
  const format = useFormat();
  // The names ticked in the open sheet. They are sent once, when it closes.
  const [draftNames, setDraftNames] = useState(null);
  const included = useMemo(() => products.filter(product => product.isIncluded), [products]);
  const includedNames = included.map(({ name }) => name);

  const options = useMemo(() => {
    const namesakes = filterBySearch(products, planProduct, ({ name }) => name);
    return [...new Set([...included, ...namesakes, ...products])].map(({ name, rowCount }) => ({
      value: name,
      label: name,
      detail: t('imports.rowCount', { count: rowCount, amount: format.number(rowCount) }),
    }));
  }, [products, included, planProduct, t, format]);

  const closeSheet = () => {
    setDraftNames(null);
    if (draftNames.join('\n') === includedNames.join('\n')) return;
    const includeAllProducts = draftNames.length === products.length;
    const includedProducts = includeAllProducts ? undefined : draftNames.join('\n');
    onChange({ includeAllProducts, includedProducts });
  };

  const isOpen = included.length === 0;
  const counts = { amount: format.number(included.length), total: format.number(products.length) };
  const ellipsis = included.length > NAMED_PRODUCT_COUNT ? '…' : '';
  return (
    <DecisionCard
      title={t(isOpen ? 'imports.questions.products.title' : 'imports.products.title')}
      message={isOpen && t('imports.questions.products.message', { ...counts, planProduct })}
      isOpen={isOpen}
    >
      <ListRow
        hasDivider
        title={t(isOpen ? 'imports.products.choose' : 'imports.products.included', counts)}
        titleColor={isOpen ? 'primary' : 'text'}
        subtitle={includedNames.slice(0, NAMED_PRODUCT_COUNT).join(' · ') + ellipsis}
        onPress={() => setDraftNames(includedNames)}
      />
      {draftNames && (
        <OptionSheet
          canSelectAll
          title={t('imports.products.title')}
          options={options}
          value={draftNames}
          onChange={setDraftNames}
          onClose={closeSheet}
        />
      )}
    </DecisionCard>
  );
};
