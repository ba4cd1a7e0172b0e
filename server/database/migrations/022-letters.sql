-- A mail's words are blocks, in JSON. The first release's text becomes one block, signature and all.
ALTER TABLE mail RENAME body TO letter;
UPDATE mail SET letter = json_object(
  'heading', subject,
  'blocks', json_array(json_object('kind', 'paragraph', 'text', letter)),
  'footer', json_array());
