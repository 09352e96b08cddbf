import ts from 'typescript';

// Babel turns the inline callbacks of these calls into worklets.
const WORKLET_CONSUMERS =
  /^(useAnimated(Style|Props|Reaction|ScrollHandler)|useDerivedValue|useFrameCallback|with(Timing|Spring|Decay|Repeat)|runOnUI|scheduleOnUI)$/;
const GESTURE_CALLBACKS =
  /\.on(Begin|Start|Update|Change|End|Finalize|Touches\w+)$/;

function hasWorkletDirective(node: ts.Node): boolean {
  const body = ts.isFunctionLike(node) && 'body' in node ? node.body : node;
  const statements =
    body && 'statements' in body ? (body as ts.Block).statements : [];
  return /^'worklet';?$/.test(statements[0]?.getText() ?? '');
}

function isUiThreadCallback(node: ts.Node): boolean {
  if (!ts.isFunctionLike(node) || !ts.isCallExpression(node.parent)) {
    return false;
  }
  const callee = node.parent.expression.getText();
  let chain: ts.Node = node.parent;
  while (
    ts.isCallExpression(chain.parent) ||
    ts.isPropertyAccessExpression(chain.parent)
  ) {
    chain = chain.parent;
  }
  const isUiThreadGesture =
    callee.startsWith('Gesture.') &&
    GESTURE_CALLBACKS.test(callee) &&
    !chain.getText().includes('.runOnJS(true)');
  return isUiThreadGesture || WORKLET_CONSUMERS.test(callee);
}

export function isWorklet(node: ts.Node): node is ts.SignatureDeclaration {
  return (
    ts.isFunctionLike(node) &&
    (hasWorkletDirective(node) || isUiThreadCallback(node))
  );
}

export function runsOnUiThread(node: ts.Node): boolean {
  return Boolean(ts.findAncestor(node, isWorklet));
}

/** Returns `file:line text` for each node of the program's root files that `isMatch` accepts. */
export function locateNodes(
  program: ts.Program,
  isMatch: (node: ts.Node) => boolean,
): string[] {
  const locations: string[] = [];

  function visitNode(node: ts.Node) {
    if (isMatch(node)) {
      const file = node.getSourceFile();
      const { line } = file.getLineAndCharacterOfPosition(node.getStart());
      locations.push(`${file.fileName}:${line + 1} ${node.getText()}`);
    }
    ts.forEachChild(node, visitNode);
  }

  program
    .getRootFileNames()
    .forEach(fileName => visitNode(program.getSourceFile(fileName)!));
  return locations;
}
