from blinker import Signal

# The sender is the User, with its email intact. Receivers run inside the request's transaction
# and remove what ON DELETE CASCADE cannot reach.
account_deletion_requested = Signal()
