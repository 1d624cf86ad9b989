-- An automatic merge can add 0.5 s to any write. The indexer merges in short steps instead.
INSERT INTO message_index (message_index, rank) VALUES ('automerge', 0);
