import { Fragment } from 'react';
import { View } from 'react-native';
import Markdown, { MarkdownIt } from 'react-native-markdown-display';

import { ProminentText } from './ProminentText';
import { Card } from '../../../components/Card';
import { DataTable } from '../../../components/DataTable';
import { Text } from '../../../components/Text';

// Without this prop, the library constructs a parser on every render.
const PARSER = MarkdownIt({ typographer: true });

const getNodeText = (node) =>
  node.type === 'text' ? node.content : node.children.map(getNodeText).join('');

const hasStrongText = (node) => node.type === 'strong' || node.children.some(hasStrongText);

/** A row whose label is bold is a total. */
function convertNodeToRow({ children: [labelCell, ...valueCells] }) {
  return {
    label: getNodeText(labelCell),
    values: valueCells.map(getNodeText),
    isTotal: hasStrongText(labelCell),
  };
}

function renderTable({ key, children: [head, body] }) {
  return (
    <Card key={key} className="pb-1.5">
      <DataTable
        headings={head.children[0].children.map(getNodeText)}
        rows={body.children.map(convertNodeToRow)}
      />
    </Card>
  );
}

// The library's default styles set fontWeight, which Android ignores for Inter, so every node type
// that an article may contain renders through Text. The content test rejects other syntax.
const RULES = {
  body: (node, children) => (
    <View key={node.key} className="gap-4">
      {children}
    </View>
  ),
  heading2: (node, children) => (
    <ProminentText key={node.key} role="heading" variant="subtitle" className="pt-3">
      {children}
    </ProminentText>
  ),
  paragraph: (node, children) => (
    <Text key={node.key} variant="prose">
      {children}
    </Text>
  ),
  bullet_list: (node, children) => (
    <View key={node.key} className="gap-2">
      {children}
    </View>
  ),
  list_item: (node, children) => (
    <View key={node.key} className="flex-row gap-2.5">
      <Text aria-hidden variant="prose" weight="bold" tone="primary">
        •
      </Text>
      <Text variant="prose" className="flex-1">
        {children}
      </Text>
    </View>
  ),
  strong: (node, children) => (
    <Text key={node.key} variant="prose" weight="semibold">
      {children}
    </Text>
  ),
  textgroup: (node, children) => <Fragment key={node.key}>{children}</Fragment>,
  text: (node) => node.content,
  table: renderTable,
};

export function ArticleMarkdown({ markdown }) {
  return (
    <Markdown markdownit={PARSER} rules={RULES}>
      {markdown}
    </Markdown>
  );
}
