import ts from 'typescript';

const TEXT_LIKE = ts.TypeFlags.StringLike | ts.TypeFlags.NumberLike;
const canBeBlank = (type) =>
  type.isUnion() ? type.types.some(canBeBlank) : (type.flags & TEXT_LIKE) !== 0 && !type.value;

/** An ESLint rule. React Native takes text only inside `<Text>`, and says so only in a development build. */
export const noStrayText = {
  meta: { fixable: 'code' },
  create(context) {
    const { sourceCode } = context;
    function checkCondition(node) {
      if (node.operator === '&&') return [node.left, node.right].forEach(checkCondition);
      if (!canBeBlank(sourceCode.parserServices.getTypeAtLocation(node))) return;
      context.report({
        node,
        message: "This renders '' or 0 as text. Make it a boolean.",
        fix: (fixer) => fixer.replaceText(node, `!!(${sourceCode.getText(node)})`),
      });
    }
    return {
      'LogicalExpression[operator="&&"][right.type=/^JSX/]': ({ left }) => checkCondition(left),
      'JSXElement[openingElement.name.name!=/Text$/] > :matches(JSXText[value=/\\S|^ +$/], JSXExpressionContainer[expression.type="Literal"])':
        (node) => context.report({ node, message: 'Text belongs inside <Text>.' }),
    };
  },
};
