import type { DriveFile } from '@pairfold/domain';

import { MIME_TYPES } from './fileResource';
import { ApiError } from './reply';

const TOKEN_PATTERN = /'(?:[^'\\]|\\.)*'|\w+|!=|\S/gs;

type FilePredicate = (file: DriveFile) => boolean;

export interface SearchQuery {
  matchFile: FilePredicate;
  /** Every ID that appears in an `in parents` term. */
  parentIds: string[];
}

const FIELD_READERS: Record<string, (file: DriveFile) => string> = {
  name: (file) => file.name.toLowerCase(),
  mimeType: (file) => MIME_TYPES[file.type],
  trashed: (file) => String(file.trashed),
};

function unquoteValue(token: string): string {
  return token.startsWith("'") ? token.slice(1, -1).replace(/\\(.)/gs, '$1') : token;
}

/** Parses the subset of `q` with `and`, `or`, parentheses, `in parents`, `=` and `!=`. */
export function parseSearchQuery(query: string, resolveId: (id: string) => string): SearchQuery {
  const tokens: string[] = query.match(TOKEN_PATTERN) ?? [];
  const parentIds = new Set<string>();

  function rejectQuery(): never {
    throw new ApiError(400, 'invalid', `Invalid value for q: ${query}`);
  }

  function acceptToken(expected: string): boolean {
    return tokens[0] === expected && tokens.shift() !== undefined;
  }

  function parseTerm(): FilePredicate {
    if (acceptToken('(')) {
      const predicate = parseDisjunction();
      return acceptToken(')') ? predicate : rejectQuery();
    }
    const [left = '', operator, right = rejectQuery()] = tokens.splice(0, 3);
    if (left.startsWith("'") && operator === 'in' && right === 'parents') {
      const parentId = resolveId(unquoteValue(left));
      parentIds.add(parentId);
      return (file) => file.parentId === parentId;
    }
    const readField = FIELD_READERS[left];
    if (!readField || (operator !== '=' && operator !== '!=')) {
      return rejectQuery();
    }
    const expected = unquoteValue(right).toLowerCase();
    return (file) => (readField(file) === expected) === (operator === '=');
  }

  function parseOperands(operator: string, parseOperand: () => FilePredicate): FilePredicate[] {
    const operands = [parseOperand()];
    while (acceptToken(operator)) {
      operands.push(parseOperand());
    }
    return operands;
  }

  function parseConjunction(): FilePredicate {
    const operands = parseOperands('and', parseTerm);
    return (file) => operands.every((matchFile) => matchFile(file));
  }

  function parseDisjunction(): FilePredicate {
    const operands = parseOperands('or', parseConjunction);
    return (file) => operands.some((matchFile) => matchFile(file));
  }

  const matchFile: FilePredicate = tokens.length === 0 ? () => true : parseDisjunction();
  return tokens.length === 0 ? { matchFile, parentIds: [...parentIds] } : rejectQuery();
}
