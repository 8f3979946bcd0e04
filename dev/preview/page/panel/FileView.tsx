import { getBaseName } from '@pairfold/domain';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import type { BridgeServer } from '../../bridge/bridgeClient';
import type { FileLocation } from '../../bridge/bridgeProtocol';

interface FileViewProps {
  server: BridgeServer;
  location: FileLocation;
  onSaved: () => void;
}

export function FileView({ server, location, onSaved }: FileViewProps): ReactElement {
  const [editedText, setEditedText] = useState<string | null>(null);
  const { data: content, error: readError } = useQuery({
    queryKey: ['file', location],
    queryFn: () => server.readItem(location),
  });
  const save = useMutation({
    mutationFn: (text: string) => server.writeItem(location, text),
    onSuccess: onSaved,
  });
  const error = readError ?? save.error;
  return (
    <>
      {content?.type === 'image' && <img src={content.dataUrl} alt={getBaseName(location.path)} />}
      {content?.type === 'other' && <p>Only text files and images of up to 20 MB are shown.</p>}
      {content?.type === 'text' && (
        <>
          <textarea
            aria-label="File content"
            rows={10}
            value={editedText ?? content.text}
            onChange={({ target }) => setEditedText(target.value)}
          />
          <button onClick={() => save.mutate(editedText ?? content.text)}>Save</button>
        </>
      )}
      {error && <p role="alert">{error.message}</p>}
    </>
  );
}
