registries: []
