import { type ReactElement, useState } from 'react';

import { Button } from '@/components/base/Button';
import { Field } from '@/components/base/Field';
import { IconButton } from '@/components/base/IconButton';
import { Stepper } from '@/components/base/Stepper';
import { Text } from '@/components/base/Text';
import { Row } from '@/components/layout/Flex';
import { Page } from '@/components/layout/Page';
import { SAVE_FAILED } from '@/config/messages';
import { useMealFormNavigation } from '@/hooks/useMealFormNavigation';
import { useRuntime } from '@/hooks/useRuntime';
import { useStack } from '@/hooks/useStack';
import { useTask } from '@/hooks/useTask';
import { toOneDecimal } from '@/rules/amounts';
import { getProductName, splitProduct } from '@/rules/assistant/productItems';
import { typedGrams } from '@/rules/fields';
import { stepGrams } from '@/rules/portionSteps';
import type { Moment } from '@/types/time';
import { type Product, PRODUCT_CREDIT } from '@tumwell/common/wire';

import { GlutenNotice } from './GlutenNotice';
import { IngredientList } from './IngredientList';
import { ProductSummary } from './ProductSummary';

interface ProductDetailsProps {
  product: Product;
  scannedAt: Moment;
}

const DEFAULT_SERVING_GRAMS = 100;

export function ProductDetails({ product, scannedAt }: ProductDetailsProps): ReactElement {
  const stack = useStack();
  const { assistant } = useRuntime();
  const { addToMeal } = useMealFormNavigation();
  const addTask = useTask();
  const serving = toOneDecimal(product.servingGrams ?? DEFAULT_SERVING_GRAMS);
  const [text, setText] = useState(String(serving));
  const { data: grams, error } = typedGrams.safeParse(text);

  async function submitProduct(): Promise<void> {
    if (grams === undefined) return;
    const { trackedItems, remainderItem } = splitProduct(product, grams);
    const items = await assistant.resolveItems(trackedItems);
    if (remainderItem) items.push(remainderItem);
    addToMeal({ name: getProductName(product), items, source: 'barcode' }, scannedAt);
  }

  return (
    <Page
      title="Product"
      action={
        <IconButton
          icon="barcode-outline"
          variant="onFill"
          label="Scan another"
          onPress={() => stack.replace('Scanner')}
        />
      }
      footer={
        <>
          <Field error={addTask.error ? SAVE_FAILED : error?.issues[0]?.message}>
            <Row spread wrap>
              <Text variant="strong">Portion</Text>
              <Stepper
                subject="this product"
                unit="g"
                text={text}
                onChangeText={setText}
                onStep={(direction) =>
                  setText(String(stepGrams(grams ?? serving, serving, direction)))
                }
              />
            </Row>
          </Field>
          <Button label="Add to meal" onPress={() => addTask.start(submitProduct)} />
        </>
      }
    >
      <ProductSummary product={product} />
      <GlutenNotice ingredients={product.ingredients} />
      {product.ingredients.length > 0 && <IngredientList ingredients={product.ingredients} />}
      <Text variant="caption" color="secondary">
        {PRODUCT_CREDIT}. Recipes change, so check the pack.
      </Text>
    </Page>
  );
}
