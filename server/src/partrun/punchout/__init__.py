"""Shopping at a supplier: connections, the cXML and OCI adapters, returned carts and their replacements."""
