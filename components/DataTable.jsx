import { View } from 'react-native';

import { Text } from './Text';
import { useTheme } from '../context/ThemeContext';

const VALUE_WIDTH_BY_VALUE_COUNT = { 1: '36%', 2: '30%', 3: '26%' };

// The number formatter writes this sign before a negative value.
const MINUS_SIGN = '−';

function ValueText({ value, isTotal, ...textProps }) {
  return (
    <Text
      weight={isTotal ? 'semibold' : 'regular'}
      tone={value.startsWith(MINUS_SIGN) ? 'negative' : 'text'}
      isTabular
      {...textProps}
    >
      {value}
    </Text>
  );
}

function StackedRow({ valueHeadings, row: { label, values, isTotal } }) {
  return (
    <View accessible className="border-t border-divider py-2.5">
      <Text weight="semibold">{label}</Text>
      {values.map((value, index) => (
        <View key={index} className="flex-row items-center gap-3 pt-1">
          <Text variant="caption" tone="secondary" className="flex-1">
            {valueHeadings[index]}
          </Text>
          <ValueText value={value} isTotal={isTotal} />
        </View>
      ))}
    </View>
  );
}

function GridRow({ valueHeadings, valueStyle, row: { label, values, isTotal } }) {
  const spokenValues = values.map((value, index) => `${valueHeadings[index]} ${value}`);
  return (
    <View
      accessible
      role="row"
      aria-label={[label, ...spokenValues].join(', ')}
      className="flex-row items-center border-t border-divider py-2.5"
    >
      <Text
        role="rowheader"
        variant="cell"
        weight={isTotal ? 'semibold' : 'medium'}
        className="flex-1"
      >
        {label}
      </Text>
      {values.map((value, index) => (
        <ValueText
          key={index}
          role="cell"
          variant="cell"
          value={value}
          isTotal={isTotal}
          className="text-right"
          style={valueStyle}
        />
      ))}
    </View>
  );
}

/**
 * A label column and one to three columns of figures. Each row stacks at large font scales.
 *
 * @param headings one string a column, the label column first
 * @param rows `[{ label, values, isTotal? }]`, with formatted `values`
 */
export function DataTable({ headings, rows }) {
  const { isLargeText } = useTheme();
  const [labelHeading, ...valueHeadings] = headings;
  if (isLargeText) {
    return (
      <View>
        <Text variant="caption" weight="medium" tone="secondary" className="pb-2">
          {labelHeading}
        </Text>
        {rows.map((row) => (
          <StackedRow key={row.label} valueHeadings={valueHeadings} row={row} />
        ))}
      </View>
    );
  }

  const valueStyle = { width: VALUE_WIDTH_BY_VALUE_COUNT[valueHeadings.length] };
  return (
    <View role="table">
      <View role="row" className="flex-row items-end pb-2">
        {headings.map((heading, index) => (
          <Text
            key={heading}
            role="columnheader"
            variant="axis"
            tone="secondary"
            className={index === 0 ? 'flex-1' : 'pl-2 text-right'}
            style={index === 0 ? undefined : valueStyle}
          >
            {heading}
          </Text>
        ))}
      </View>
      {rows.map((row) => (
        <GridRow key={row.label} valueHeadings={valueHeadings} valueStyle={valueStyle} row={row} />
      ))}
    </View>
  );
}
